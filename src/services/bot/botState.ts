import type { ListenerStatus } from '../../platform/incomingMessages';
import type { PermissionStatus } from '../../platform/permissions';
import type { AccountContext } from '../accountContext';
import { isSharingAllowed } from '../licence/cachedLicence';
import type { AppRuntime } from '../runtime';
import { countQueuedShares } from '../shareQueue/shareQueue';
import { type BotConfig, getBotConfig, listServedFirms } from './botConfig';

/** What the system reports. It belongs to the phone, not to an account. */
export interface DeviceStatus extends PermissionStatus, ListenerStatus {
  isManualBubbleRunning: boolean;
}

export interface BotSummary {
  config: BotConfig;
  isDemo: boolean;
  isLicensed: boolean;
  servedFirmCount: number;
  queuedShareCount: number;
}

/** `running`, or the first reason why real messages get no reply. */
export type BotState =
  | 'off'
  | 'licenceEnded'
  | 'accessMissing'
  | 'disconnected'
  | 'noCompany'
  | 'demo'
  | 'running';

export async function getDeviceStatus({
  dependencies,
}: AppRuntime): Promise<DeviceStatus> {
  return {
    ...(await dependencies.permissions.getStatus()),
    ...(await dependencies.incomingMessages.getListenerStatus()),
    isManualBubbleRunning: await dependencies.bubble.isManualModeRunning(),
  };
}

export async function getBotSummary(
  account: AccountContext,
): Promise<BotSummary> {
  const config = await getBotConfig(account);
  return {
    config,
    isDemo: account.isDemo,
    isLicensed: await isSharingAllowed(account),
    servedFirmCount: (await listServedFirms(account, config)).length,
    queuedShareCount: await countQueuedShares(account),
  };
}

export function getBotState(
  summary: BotSummary,
  device: DeviceStatus,
): BotState {
  const conditions: [BotState, boolean][] = [
    ['off', !summary.config.isEnabled],
    ['licenceEnded', !summary.isLicensed],
    ['accessMissing', !device.hasNotificationAccess],
    ['disconnected', !device.isConnected],
    ['noCompany', summary.servedFirmCount === 0],
    ['demo', summary.isDemo],
  ];
  return conditions.find(([, isMet]) => isMet)?.[0] ?? 'running';
}
