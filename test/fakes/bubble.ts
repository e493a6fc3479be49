import type { Bubble } from '../../src/platform/bubble';
import type { FakePermissions } from './permissions';

export interface FakeBubble extends Bubble {
  isEnabled: boolean;
  closeCount: number;
}

export function createFakeBubble(permissions: FakePermissions): FakeBubble {
  let isManualModeRunning = false;

  const fake: FakeBubble = {
    isEnabled: false,
    closeCount: 0,
    async setEnabled(isEnabled) {
      fake.isEnabled = isEnabled;
      isManualModeRunning &&= isEnabled;
    },
    async startManualMode() {
      if (!permissions.status.canDrawOverlays) {
        throw new Error('The overlay permission is not granted');
      }
      isManualModeRunning = true;
    },
    async stopManualMode() {
      isManualModeRunning = false;
    },
    isManualModeRunning: async () => isManualModeRunning,
    closeScreen() {
      fake.closeCount++;
    },
  };
  return fake;
}
