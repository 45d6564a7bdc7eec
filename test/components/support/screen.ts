import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { letTimePass } from './open-app';

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Presses the topmost button of that name, and lets what it started be drawn. */
export async function press(name: string | RegExp) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await letTimePass(500);
}
