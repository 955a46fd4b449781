export type PermissionName = 'bluetooth' | 'camera' | 'location' | 'notifications' | 'storage';

export interface Permissions {
  hasPermission(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt if needed, and resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openAppSettings(): Promise<void>;
}
