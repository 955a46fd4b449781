import partition from 'lodash/partition';
import type {DeviceCapabilities} from '../../capabilities/DeviceCapabilities';
import {describeAlert} from '../../i18n/describeAlert';
import {joinParts} from '../../i18n/joinParts';
import type {NotificationService} from '../notifications/notificationService';
import type {AlertChanges} from './compareAlerts';

/** A download after hours offline can raise many expiry alerts. The Alerts tab lists them all. */
export const MAX_EXPIRY_NOTIFICATIONS = 3;

export async function notifyOfAlerts(
  {haptics, notifications, permissions}: DeviceCapabilities,
  notificationService: NotificationService,
  {newAlerts, changedAlerts}: AlertChanges,
): Promise<void> {
  const [scofflawAlerts, expiryAlerts] = partition(
    newAlerts,
    ({cause}) => cause.kind === 'scofflaw',
  );
  if (scofflawAlerts.length > 0 && !(await permissions.hasPermission('notifications'))) {
    // The notification that would vibrate is blocked.
    haptics.triggerHaptic('error');
  }
  for (const alert of [...scofflawAlerts, ...expiryAlerts.slice(0, MAX_EXPIRY_NOTIFICATIONS)]) {
    await notificationService.postNotification({
      id: alert.id,
      channelId: alert.cause.kind === 'scofflaw' ? 'scofflaw' : 'expiry',
      vehicle: alert,
      getText(t, formatter) {
        const {title, detail} = describeAlert(t, formatter, alert);
        return {title: joinParts([`${alert.plate} ${alert.state}`, title]), body: detail};
      },
    });
  }
  for (const {id} of changedAlerts.filter(({isWithdrawn}) => isWithdrawn)) {
    await notifications.cancelNotification(id);
  }
}
