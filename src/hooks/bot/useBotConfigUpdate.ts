import {
  type BotConfigChange,
  updateBotConfig,
} from '../../services/bot/botConfig';
import { useAccount } from '../useAccount';
import { useDeviceAction } from './useDeviceAction';

/** The returned function shows a failure as a toast. */
export function useBotConfigUpdate(): (change: BotConfigChange) => void {
  const account = useAccount();
  return useDeviceAction((change: BotConfigChange) =>
    updateBotConfig(account, change),
  ).run;
}
