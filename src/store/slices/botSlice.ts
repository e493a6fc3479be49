import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type DeviceStatus,
  getDeviceStatus,
} from '../../services/bot/botState';
import { logError } from '../../services/logError';
import type { AppThunk } from '../store';

interface BotSliceState {
  /** Null until it has been read. */
  deviceStatus: DeviceStatus | null;
  hasReadFailed: boolean;
}

const initialState: BotSliceState = {
  deviceStatus: null,
  hasReadFailed: false,
};

export const botSlice = createSlice({
  name: 'bot',
  initialState,
  reducers: {
    deviceStatusRead: (_state, action: PayloadAction<DeviceStatus>) => ({
      deviceStatus: action.payload,
      hasReadFailed: false,
    }),
    deviceStatusReadFailed: () => ({ deviceStatus: null, hasReadFailed: true }),
  },
});

const { deviceStatusRead, deviceStatusReadFailed } = botSlice.actions;

/** Android reports no change of a permission or of the listener, so the app asks again. Never rejects. */
export function refreshDeviceStatus(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    try {
      dispatch(deviceStatusRead(await getDeviceStatus(runtime)));
    } catch (error) {
      logError('Device status', error);
      dispatch(deviceStatusReadFailed());
    }
  };
}
