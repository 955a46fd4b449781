import {PATROL_ROLES} from '@curbmark/domain/officer';
import type {LocalShift} from '../../database/shifts';
import type {CoreServices} from '../CoreServices';

/** Returns the open shift of the signed-in user, unless that user may not see plates. */
export function findPatrolShift({sessionStore, shiftStore}: CoreServices): LocalShift | null {
  const officer = sessionStore.session.getValue()?.officer;
  const shift = shiftStore.latestShift.getValue();
  const canPatrol = officer && PATROL_ROLES.includes(officer.role);
  return canPatrol && shift?.officerId === officer.id && !shift.endedAt ? shift : null;
}
