import { act, screen } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import { renderSignedInApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';
import licenses from './licenses.generated.json';

it('shows the copyright notice and the license of a component offline', async () => {
  const { network } = await renderSignedInApp();
  act(() => network.setOnline(false));
  await openTab('More');
  await pressButton('About Shamash');
  await pressButton('Open-source licences');
  await pressButton(/Heebo/);

  expect(await screen.findByText(/^Copyright 2014 The Heebo Project Authors/)).toBeOnTheScreen();
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

it('lists every direct dependency', () => {
  const names = licenses.libraries.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

it('has a copyright notice for every font and library', () => {
  const isCopyrightNotice = (index: number) => /\bCopyright |©/.test(licenses.paragraphs[index]!);
  const notices = [...licenses.fonts, ...licenses.libraries];
  expect(notices.filter(notice => !notice.paragraphIndexes.some(isCopyrightNotice))).toEqual([]);
});
