import { screen, userEvent } from '@testing-library/react-native';
import { letTimePass } from './open-app';

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

/** Presses the topmost button of that name, and lets what it started be drawn. */
export async function press(name: string | RegExp) {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await letTimePass(500);
}
