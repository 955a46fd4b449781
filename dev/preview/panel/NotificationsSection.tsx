import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useObservable, type SectionProps} from './controls';

export function NotificationsSection({device}: SectionProps): ReactElement {
  const {clock, control, notifications} = device;
  const postedNotifications = useObservable(notifications.postedNotifications);
  const isExactAlarmAllowed = useObservable(notifications.isExactAlarmAllowed);
  // Renders again as the time advances.
  useObservable(control.state);

  function toggleExactAlarms(): void {
    notifications.isExactAlarmAllowed.setValue(!isExactAlarmAllowed);
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <section>
      <h2>Notifications</h2>
      <label>
        <input type="checkbox" checked={isExactAlarmAllowed} onChange={toggleExactAlarms} /> exact
        alarms
      </label>
      {postedNotifications.length === 0 && <p>None shown or scheduled.</p>}
      {postedNotifications.map(notification => {
        const remainingMs = notification.showTime.getTime() - clock.getCurrentTime().getTime();
        return (
          <p key={notification.id}>
            <button
              disabled={remainingMs > 0}
              onClick={() => notifications.pressNotification(notification)}>
              {notification.title}
            </button>{' '}
            {remainingMs > 0 ? `in ${Math.ceil(remainingMs / MINUTE_MS)} min` : notification.body}
          </p>
        );
      })}
    </section>
  );
}
