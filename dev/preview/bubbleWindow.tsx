import { createRoot, type Root } from 'react-dom/client';
import type { AppProps } from '../../src/AppProviders';
import { BubbleApp } from '../../src/BubbleApp';
import type { BubbleScreenProps } from '../../src/platform/bubble';

const container = Object.assign(document.createElement('div'), {
  id: 'bubble',
});
let root: Root | null = null;

export function closeBubbleScreen(): void {
  root?.unmount();
  root = null;
  container.remove();
}

/** Mounts a second root over the app, as the bubble's translucent activity does. */
export function openBubbleScreen(
  appProps: AppProps,
  chat: BubbleScreenProps,
): void {
  closeBubbleScreen();
  root = createRoot(document.body.appendChild(container));
  root.render(<BubbleApp {...appProps} {...chat} />);
}
