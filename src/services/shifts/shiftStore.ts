import {findLatestShift, type LocalShift} from '../../database/shifts';
import {ServiceError} from '../errors';
import {createObservable, type ReadonlyObservable} from '../observableValue';
import type {ServiceContext} from '../ServiceContext';

export interface ShiftStore {
  /** The signed-in officer's most recent shift on this device, open or ended. */
  latestShift: ReadonlyObservable<LocalShift | null>;
  /** Throws when no shift is open. */
  requireOpenShift(): LocalShift;
  loadShift(officerId: string): Promise<void>;
  /** Reads the shift again, after a change to it or to its zone. */
  reloadShift(): Promise<void>;
}

export async function loadShiftStore({
  database,
  sessionStore,
}: ServiceContext): Promise<ShiftStore> {
  const latestShift = createObservable<LocalShift | null>(null);
  let currentOfficerId = sessionStore.session.getValue()?.officer.id;

  async function reloadShift(): Promise<void> {
    if (currentOfficerId) {
      latestShift.setValue(await findLatestShift(database, currentOfficerId));
    }
  }

  await reloadShift();
  return {
    latestShift,
    reloadShift,
    loadShift(officerId) {
      currentOfficerId = officerId;
      return reloadShift();
    },
    requireOpenShift() {
      const shift = latestShift.getValue();
      if (!shift || shift.endedAt) {
        throw new ServiceError('noOpenShift', `Officer ${currentOfficerId} has no open shift`);
      }
      return shift;
    },
  };
}
