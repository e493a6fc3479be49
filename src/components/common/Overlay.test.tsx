import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { showErrorToast } from '../../hooks/toasts';
import { Overlay } from './Overlay';
import { ToastHost } from './ToastHost';

const MESSAGE = 'Could not save';

function Root({ isOverlayOpen }) {
  return (
    <>
      <ToastHost />
      {isOverlayOpen && <Overlay position="bottom" onClose={jest.fn()} />}
    </>
  );
}

jest.useFakeTimers();

beforeEach(() => {
  render(<Root isOverlayOpen />);
  act(() => showErrorToast(MESSAGE));
});

it('shows a toast inside the open modal', () => {
  const modal = within(screen.UNSAFE_getByType(Modal));

  expect(modal.getByText(MESSAGE)).toBeOnTheScreen();
});

it('keeps a visible toast when it closes', () => {
  screen.rerender(<Root isOverlayOpen={false} />);

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

it('does not show an expired toast again when it closes', () => {
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(<Root isOverlayOpen={false} />);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
