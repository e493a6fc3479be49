import type { SystemSettingsPage } from '../../platform/permissions';
import { refreshDeviceStatus } from '../../store/slices/botSlice';
import { type Action, useAction } from '../useAction';
import { useDependencies } from '../useRuntime';
import { useAppDispatch } from '../useStore';

/** `useAction` for an operation that can change the device status. */
export function useDeviceAction<Arguments extends unknown[]>(
  operation: (...parameters: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const dispatch = useAppDispatch();
  return useAction(async (...parameters: Arguments) => {
    await operation(...parameters);
    await dispatch(refreshDeviceStatus());
  });
}

export function useSystemSettingsOpener(): (page: SystemSettingsPage) => void {
  const { permissions } = useDependencies();
  return useDeviceAction((page: SystemSettingsPage) =>
    permissions.openSettings(page),
  ).run;
}
