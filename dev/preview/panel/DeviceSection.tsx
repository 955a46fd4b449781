import type {ReactElement} from 'react';
import type {PermissionName} from '../../../src/capabilities/Permissions';
import {ChoiceButtons, useObservable, type SectionProps} from './controls';

export function DeviceSection({device: {network, permissions}}: SectionProps): ReactElement {
  const networkType = useObservable(network.networkType);
  const grants = useObservable(permissions.grants);
  const settingsOpenCount = useObservable(permissions.settingsOpenCount);

  function togglePermission(name: PermissionName): void {
    permissions.setPermission(name, !grants[name]);
    // On a phone, the app returns to the foreground after a visit to the system settings.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <section>
      <h2>Network</h2>
      <ChoiceButtons
        labels={{offline: 'Offline', mobile: 'Mobile', wifi: 'Wi-Fi'}}
        value={networkType}
        onChange={network.networkType.setValue}
      />
      <h2>Permissions</h2>
      <div className="row">
        {(Object.keys(grants) as PermissionName[]).map(name => (
          <label key={name}>
            <input type="checkbox" checked={grants[name]} onChange={() => togglePermission(name)} />{' '}
            {name}
          </label>
        ))}
      </div>
      {settingsOpenCount > 0 && (
        <p>The app opened the system settings. Grant the permission here.</p>
      )}
      <a href="?device=2" target="_blank">
        Open a second device
      </a>
    </section>
  );
}
