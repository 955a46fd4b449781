import type {PermissionName, Permissions} from '../../src/capabilities/Permissions';
import {createObservable, type ReadonlyObservable} from '../../src/services/observableValue';

export interface PermissionsStandIn extends Permissions {
  grants: ReadonlyObservable<Record<PermissionName, boolean>>;
  settingsOpenCount: ReadonlyObservable<number>;
  setPermission(name: PermissionName, isGranted: boolean): void;
}

export function createPermissionsStandIn(): PermissionsStandIn {
  const grants = createObservable({
    bluetooth: true,
    camera: true,
    location: true,
    notifications: true,
    storage: true,
  });
  const settingsOpenCount = createObservable(0);
  return {
    grants,
    settingsOpenCount,
    setPermission: (name, isGranted) => grants.setValue({...grants.getValue(), [name]: isGranted}),
    hasPermission: async name => grants.getValue()[name],
    requestPermission: async name => grants.getValue()[name],
    openAppSettings: async () => settingsOpenCount.setValue(settingsOpenCount.getValue() + 1),
  };
}
