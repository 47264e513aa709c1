import type { PermissionKind, Permissions, PermissionStatus } from '../../src/services/permissions';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionKind, PermissionStatus>;
  /** The user's answer to the system prompt of an undetermined permission. */
  promptAnswer: 'granted' | 'denied';
  openSettingsCallCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      camera: 'undetermined',
      location: 'undetermined',
      microphone: 'undetermined',
      notifications: 'undetermined',
    },
    promptAnswer: 'granted',
    openSettingsCallCount: 0,
    checkStatus: async kind => permissions.statuses[kind],
    requestAccess: async kind => {
      if (permissions.statuses[kind] === 'undetermined') {
        permissions.statuses[kind] = permissions.promptAnswer;
      }
      return permissions.statuses[kind];
    },
    openSettings: async () => {
      permissions.openSettingsCallCount += 1;
    },
  };
  return permissions;
}
