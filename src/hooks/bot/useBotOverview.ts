import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  type BotState,
  type BotSummary,
  type DeviceStatus,
  getBotState,
  getBotSummary,
} from '../../services/bot/botState';
import { refreshDeviceStatus } from '../../store/slices/botSlice';
import { useForegroundEffect } from '../useForegroundEffect';
import { type QueryState, useAccountQuery } from '../useQueries';
import { useAppDispatch, useAppSelector } from '../useStore';

/** The listener connects a moment after access is granted or it is rebound. */
const CONNECTION_POLL_INTERVAL_MS = 2000;

export interface BotOverview extends BotSummary {
  device: DeviceStatus;
  state: BotState;
}

export function useBotOverview(): QueryState<BotOverview> {
  const dispatch = useAppDispatch();
  const { deviceStatus: device, hasReadFailed } = useAppSelector(
    state => state.bot,
  );
  const summary = useAccountQuery(['botSummary'], getBotSummary);
  const refreshDevice = useCallback(
    () => dispatch(refreshDeviceStatus()),
    [dispatch],
  );
  const data =
    summary.data && device
      ? { ...summary.data, device, state: getBotState(summary.data, device) }
      : undefined;
  const isDisconnected = data?.state === 'disconnected';

  useForegroundEffect(refreshDevice);
  useFocusEffect(
    useCallback(() => {
      refreshDevice();
      if (isDisconnected) {
        const timer = setInterval(refreshDevice, CONNECTION_POLL_INTERVAL_MS);
        return () => clearInterval(timer);
      }
    }, [isDisconnected, refreshDevice]),
  );

  return {
    data,
    isError: summary.isError || hasReadFailed,
    refetch: () => Promise.all([summary.refetch(), refreshDevice()]),
  };
}
