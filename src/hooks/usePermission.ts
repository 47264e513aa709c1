import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { PermissionKind, PermissionStatus } from '../services/permissions';

interface PermissionState {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  requestAccess: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** Checks again on foreground, because the user may have changed the permission in Settings. */
export function usePermission(kind: PermissionKind): PermissionState {
  const { permissions, lifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const refreshStatus = () => {
      void permissions.checkStatus(kind).then(setStatus);
    };
    refreshStatus();
    return lifecycle.subscribeToForeground(refreshStatus);
  }, [kind, lifecycle, permissions]);

  const requestAccess = useCallback(async () => {
    const newStatus = await permissions.requestAccess(kind);
    setStatus(newStatus);
    return newStatus;
  }, [kind, permissions]);

  return { status, requestAccess, openSettings: permissions.openSettings };
}
