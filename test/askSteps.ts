import { enterText, pressButton } from './userActions';

export const QUESTION = 'Can I drive to synagogue?';

export async function askQuestion(text = QUESTION): Promise<void> {
  await enterText('Your question', text);
  await pressButton('Send');
}
