import { type ReactElement, useSyncExternalStore } from 'react';
import type { CachedFile } from '../../src/platform/documentOutput';

interface DeviceEvent {
  text: string;
  file?: CachedFile;
  onPress?(): void;
}

let deviceEvents: DeviceEvent[] = [];
const listeners = new Set<() => void>();

export function logDeviceEvent(event: DeviceEvent): void {
  deviceEvents = [event, ...deviceEvents];
  listeners.forEach(listener => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Lists what a phone would do outside the app. */
export function DeviceLog(): ReactElement {
  const events = useSyncExternalStore(addListener, () => deviceEvents);
  return (
    <section>
      <h2>Outside the app</h2>
      {events.length === 0 && (
        <p>
          Calls, chats and notifications that a phone would open appear here.
        </p>
      )}
      {events.map(({ text, file, onPress }, index) => (
        <p key={events.length - index}>
          {text}{' '}
          {file && (
            <a href={file.path} download={file.fileName}>
              {file.fileName}
            </a>
          )}
          {onPress && <button onClick={onPress}>Open</button>}
        </p>
      ))}
    </section>
  );
}
