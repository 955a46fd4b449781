import isEqual from 'lodash/isEqual';
import type {Alert} from '../../database/alerts';

export interface AlertChanges {
  newAlerts: Alert[];
  changedAlerts: Alert[];
}

/** Compares `storedAlerts` with the alerts that the data of `cachedAt` gives for the same vehicles. */
export function compareAlerts(
  storedAlerts: Alert[],
  currentAlerts: Alert[],
  cachedAt: string,
): AlertChanges {
  const storedIds = new Set(storedAlerts.map(({id}) => id));
  const currentCauses = new Map(currentAlerts.map(({id, cause}) => [id, cause]));

  const changedAlerts = storedAlerts.flatMap(alert => {
    const isWithdrawn = !currentCauses.has(alert.id);
    const cause = currentCauses.get(alert.id) ?? alert.cause;
    const hasChanged = isWithdrawn !== alert.isWithdrawn || !isEqual(cause, alert.cause);
    return hasChanged && alert.cachedAt <= cachedAt ? {...alert, cause, isWithdrawn, cachedAt} : [];
  });
  return {newAlerts: currentAlerts.filter(({id}) => !storedIds.has(id)), changedAlerts};
}
