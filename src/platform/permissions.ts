export interface PermissionStatus {
  hasNotificationAccess: boolean;
  isAccessibilityEnabled: boolean;
  canDrawOverlays: boolean;
  canReadContacts: boolean;
  isBatteryUnrestricted: boolean;
}

/** `autostart` opens `appDetails` on a phone whose manufacturer has no such page. */
export type SystemSettingsPage =
  | 'notificationAccess'
  | 'accessibility'
  | 'overlay'
  | 'battery'
  | 'autostart'
  | 'appDetails';

export interface Permissions {
  /** No event reports a change: call it again when the app returns to the foreground. */
  getStatus(): Promise<PermissionStatus>;
  /** Resolves when the page opens, not when the user returns. */
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** Shows the system's dialog. Returns whether contacts can be read. */
  requestContactsPermission(): Promise<boolean>;
}
