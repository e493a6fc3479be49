import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an element with that text, and presses it. */
export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}
