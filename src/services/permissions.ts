export const PERMISSION_KINDS = ['location', 'notifications', 'camera', 'microphone'] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** `undetermined`: a request may show the system prompt. `unavailable`: the hardware is absent. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface Permissions {
  checkStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows it. Never returns `undetermined`. */
  requestAccess(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
