import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

async function pressEnabled(role: 'button' | 'radio' | 'tab', name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: Name) => pressEnabled('button', name);
export const selectOption = (name: Name) => pressEnabled('radio', name);
export const openTab = (name: Name) => pressEnabled('tab', name);

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
