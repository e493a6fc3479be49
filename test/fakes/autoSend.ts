import type {
  AutoSend,
  AutoSendResult,
  DiagnosticEntry,
} from '../../src/platform/autoSend';

export interface FakeAutoSend extends AutoSend {
  isEnabled: boolean;
  isUnlocked: boolean;
  /** What `waitForResult` returns while Auto-send is enabled. */
  result: AutoSendResult;
  diagnostics: DiagnosticEntry[];
}

export function createFakeAutoSend(): FakeAutoSend {
  const fake: FakeAutoSend = {
    isEnabled: false,
    isUnlocked: true,
    result: 'sendPressed',
    diagnostics: [
      { name: 'android.apiLevel', value: '34' },
      { name: 'com.whatsapp.version', value: '2.25.10.1' },
      { name: 'chatId.PHONE_NUMBER', value: '12' },
      { name: 'view.CHAT.conversation_contact_name.found', value: '3' },
    ],
    async setEnabled(isEnabled) {
      fake.isEnabled = isEnabled;
    },
    isDeviceUnlocked: async () => fake.isUnlocked,
    waitForResult: async () => (fake.isEnabled ? fake.result : 'notPressed'),
    getDiagnostics: async () => fake.diagnostics,
  };
  return fake;
}
