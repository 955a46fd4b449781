import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import {runInBackground} from '../../services/runInBackground';
import {useOpenPlateCheck} from './useOpenPlateCheck';

/** Asks for the notification permission, and opens Plate Check when a notification is pressed. */
export function usePatrolNotifications(canPatrol: boolean): void {
  const {capabilities, chalkReminders, notificationService} = useServices();
  const {pressedVehicle} = notificationService;
  const vehicle = useSyncExternalStore(pressedVehicle.addListener, pressedVehicle.getValue);
  const openPlateCheck = useEffectEvent(useOpenPlateCheck());

  useEffect(() => {
    if (canPatrol) {
      runInBackground(capabilities.permissions.requestPermission('notifications'));
    }
  }, [canPatrol, capabilities]);

  useEffect(() => {
    if (vehicle) {
      pressedVehicle.setValue(null);
      openPlateCheck(vehicle);
    }
  }, [pressedVehicle, vehicle]);

  // The user may have allowed exact alarms in the system settings.
  useForegroundEffect(() => runInBackground(chalkReminders.updateReminders()));
}
