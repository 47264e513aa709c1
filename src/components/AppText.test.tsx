import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['he', '\u200f', 'Paris, יום שישי'],
  ['en', '\u200e', 'שבת means rest'],
] as const)('marks the direction of %s text on Android', (language, expectedMark, text) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderComponent(<AppText>{text}</AppText>, language);
  expect(screen.getByText(expectedMark + text)).toBeOnTheScreen();
});
