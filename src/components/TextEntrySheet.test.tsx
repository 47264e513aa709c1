import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../test/renderComponent';
import { enterText, pressButton } from '../../test/userActions';
import { Button } from './Button';
import { TextEntrySheet } from './TextEntrySheet';

function RenameDialog() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <Button label="Rename" onPress={() => setIsVisible(true)} />
      <TextEntrySheet
        isVisible={isVisible}
        label="Title"
        initialText="Old"
        maxLength={20}
        onSave={jest.fn()}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

const pressBackdrop = () => pressButton('Close');

beforeEach(() => {
  renderComponent(<RenameDialog />);
});

it('closes at once when the text is unchanged', async () => {
  await pressBackdrop();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('keeps changed text after a press on the backdrop', async () => {
  await enterText('Title', 'New');
  await pressBackdrop();
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('New')).toBeOnTheScreen();
});

it('reopens with the initial text after a discard', async () => {
  await enterText('Title', 'New');
  await pressBackdrop();
  await pressButton('Discard');
  await pressButton('Rename');
  expect(screen.getByDisplayValue('Old')).toBeOnTheScreen();
});
