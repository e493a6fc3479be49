import { AccessibilityConsentScreen } from '../../screens/autoSend/AccessibilityConsentScreen';
import { AutoSendSettingsScreen } from '../../screens/autoSend/AutoSendSettingsScreen';
import { DiagnosticsScreen } from '../../screens/autoSend/DiagnosticsScreen';
import { BotKeywordsScreen } from '../../screens/bot/BotKeywordsScreen';
import { BotLogScreen } from '../../screens/bot/BotLogScreen';
import { BotPreviewScreen } from '../../screens/bot/BotPreviewScreen';
import { BotSettingsScreen } from '../../screens/bot/BotSettingsScreen';
import { ShareQueueScreen } from '../../screens/shareQueue/ShareQueueScreen';
import type { ScreenMap } from '../routes';

export type BotRoutes = {
  BotSettings: undefined;
  BotKeywords: undefined;
  BotPreview: undefined;
  BotLog: undefined;
  ShareQueue: undefined;
  AutoSendSettings: undefined;
  /** The bubble uses the service too, so consent does not always turn Auto-send on. */
  AccessibilityConsent: { enablesAutoSend: boolean };
  Diagnostics: undefined;
};

export const botScreens: ScreenMap = {
  BotSettings: BotSettingsScreen,
  BotKeywords: BotKeywordsScreen,
  BotPreview: BotPreviewScreen,
  BotLog: BotLogScreen,
  ShareQueue: ShareQueueScreen,
  AutoSendSettings: AutoSendSettingsScreen,
  AccessibilityConsent: AccessibilityConsentScreen,
  Diagnostics: DiagnosticsScreen,
};
