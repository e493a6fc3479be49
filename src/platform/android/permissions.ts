import { PermissionsAndroid } from 'react-native';
import type { Permissions } from '../permissions';
import NativePermissions from './specs/NativePermissions';

export const permissions: Permissions = {
  getStatus: () => NativePermissions.getStatus(),
  openSettings: page => NativePermissions.openSettings(page),
  async requestContactsPermission() {
    const result = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
    );
    return result === PermissionsAndroid.RESULTS.GRANTED;
  },
};
