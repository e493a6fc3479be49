import type {
  Permissions,
  PermissionStatus,
  SystemSettingsPage,
} from '../../src/platform/permissions';

export interface FakePermissions extends Permissions {
  status: PermissionStatus;
  /** Whether the user grants the permission on each page or dialog that opens. */
  isUserGranting: boolean;
  openedPages: SystemSettingsPage[];
}

const PERMISSION_BY_PAGE: Partial<
  Record<SystemSettingsPage, keyof PermissionStatus>
> = {
  notificationAccess: 'hasNotificationAccess',
  accessibility: 'isAccessibilityEnabled',
  overlay: 'canDrawOverlays',
  battery: 'isBatteryUnrestricted',
};

/** Starts like a new installation, with every permission denied. */
export function createFakePermissions(): FakePermissions {
  const fake: FakePermissions = {
    status: {
      hasNotificationAccess: false,
      isAccessibilityEnabled: false,
      canDrawOverlays: false,
      canReadContacts: false,
      isBatteryUnrestricted: false,
    },
    isUserGranting: true,
    openedPages: [],
    getStatus: async () => ({ ...fake.status }),
    async openSettings(page) {
      fake.openedPages.push(page);
      const permission = PERMISSION_BY_PAGE[page];
      if (permission && fake.isUserGranting) {
        fake.status[permission] = true;
      }
    },
    async requestContactsPermission() {
      fake.status.canReadContacts ||= fake.isUserGranting;
      return fake.status.canReadContacts;
    },
  };
  return fake;
}
