import { fireEvent, screen } from '@testing-library/react-native';

export const QUESTION = 'Can I drive to synagogue?';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function askQuestion(text = QUESTION): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Your question'), text);
  await pressButton('Send');
}
