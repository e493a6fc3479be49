import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button with that accessible name, and presses it. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}
