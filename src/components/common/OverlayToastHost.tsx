import { type ReactElement, useEffect, useRef } from 'react';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { ToastHost } from './ToastHost';

/**
 * A modal is a separate window above the root's host, so it needs its own. On unmount, a visible
 * toast moves to the host below.
 */
export function OverlayToastHost(): ReactElement {
  const visibleToast = useRef<ToastShowParams | null>(null);
  useEffect(
    () => () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    },
    [],
  );
  return (
    <ToastHost
      onShow={toast => {
        visibleToast.current = toast;
      }}
      onHide={() => {
        visibleToast.current = null;
      }}
    />
  );
}
