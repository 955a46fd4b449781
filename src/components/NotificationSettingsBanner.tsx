import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeviceCapabilities} from '../capabilities/DeviceCapabilities';
import {useServices} from '../context/ServicesContext';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useForegroundEffect} from '../hooks/useForegroundEffect';
import {Banner} from './Banner';
import {Button} from './Button';

type MissingPermission = 'notifications' | 'exactAlarms';

async function findMissingPermission({
  notifications,
  permissions,
}: DeviceCapabilities): Promise<MissingPermission | null> {
  if (!(await permissions.hasPermission('notifications'))) {
    return 'notifications';
  }
  return (await notifications.hasExactAlarmPermission()) ? null : 'exactAlarms';
}

/** Shown while a system setting blocks or delays notifications. */
export function NotificationSettingsBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {capabilities} = useServices();
  const [missingPermission, setMissingPermission] = useState<MissingPermission | null>(null);
  const [checkPermissions] = useAsyncAction(async () =>
    setMissingPermission(await findMissingPermission(capabilities)),
  );
  const [openSettings] = useAsyncAction(async () => {
    await (missingPermission === 'notifications'
      ? capabilities.permissions.openAppSettings()
      : capabilities.notifications.openExactAlarmSettings());
    await checkPermissions();
  });

  const onMount = useEffectEvent(checkPermissions);
  useEffect(() => {
    onMount();
  }, []);
  useForegroundEffect(checkPermissions);

  return (
    missingPermission && (
      <Banner
        tone="warning"
        icon={missingPermission === 'notifications' ? 'bell-off' : 'alarm-off'}
        title={t(`alerts.missingPermissions.${missingPermission}.title`)}
        message={t(`alerts.missingPermissions.${missingPermission}.message`)}>
        <Button variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
      </Banner>
    )
  );
}
