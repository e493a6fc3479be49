import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressSwitch(name) {
  const element = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(element));
}
