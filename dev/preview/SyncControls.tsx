import { type ReactElement, useState } from 'react';
import { DEV_PATHS, DEV_SERVER_URLS } from '../servers/addresses';

const CONTROLS = [
  { label: 'Edit a voucher by hand', path: DEV_PATHS.handEdit },
  { label: 'Export an edited voucher', path: DEV_PATHS.exportedEdit },
  { label: 'Cut the network', path: DEV_PATHS.disconnect },
  { label: 'Restore the network', path: DEV_PATHS.reconnect },
];

interface SyncControlsProps {
  runBackgroundSync(): void;
}

/** Changes what the fake Google server gives the test logins. */
export function SyncControls({
  runBackgroundSync,
}: SyncControlsProps): ReactElement {
  const [result, setResult] = useState('');

  async function sendControl(path: string): Promise<void> {
    try {
      const response = await fetch(DEV_SERVER_URLS.google + path, {
        method: 'POST',
      });
      setResult(await response.text());
    } catch {
      setResult(`No server responds at ${DEV_SERVER_URLS.google}.`);
    }
  }

  return (
    <section>
      <h2>Sync</h2>
      <p>
        For the test logins. A manual sync finds an edit at once, and an
        automatic one after Drive's lag of three minutes.
      </p>
      <p>
        {CONTROLS.map(({ label, path }) => (
          <button key={path} onClick={() => sendControl(path)}>
            {label}
          </button>
        ))}
        <button onClick={runBackgroundSync}>Run the background sync</button>
      </p>
      <p role="status">{result}</p>
    </section>
  );
}
