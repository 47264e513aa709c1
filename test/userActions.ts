import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

async function pressEnabled(role: 'button' | 'radio' | 'tab', name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: Name) => pressEnabled('button', name);
export const selectOption = (name: Name) => pressEnabled('radio', name);
export const openTab = (name: Name) => pressEnabled('tab', name);

/** For a button whose handler updates React state from a promise callback. */
export async function pressAsyncButton(name: Name): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
