import {addCalendarDays, getLocalDate} from '@curbmark/domain/time';
import type {Backend} from '../backend/startBackend';
import {createSeedId} from './seedIds';
import {DOWNTOWN, RIVERSIDE, SETTINGS, STATION_LOT} from './town';

const PERMITS = [
  {plate: 'ABC123', type: 'Resident', zoneIds: [RIVERSIDE.id], remainingDays: 200},
  {plate: '6HJP930', type: 'Business', zoneIds: [DOWNTOWN.id], remainingDays: 90},
  {plate: '8CFA054', type: 'Resident', zoneIds: [DOWNTOWN.id], remainingDays: -6},
  {plate: '7TYU821', type: 'Commuter', zoneIds: [STATION_LOT.id], remainingDays: 23},
  {plate: '9LMN377', type: 'Contractor', zoneIds: [DOWNTOWN.id, RIVERSIDE.id], remainingDays: 0},
];

const SCOFFLAW_ENTRIES = [
  {plate: 'XYZ789', state: 'CA', unpaidCount: 6, amountDue: '485.00', bootEligible: true},
  {plate: '4WXE268', state: 'CA', unpaidCount: 3, amountDue: '140.00', bootEligible: false},
  {plate: '82K4D1', state: 'NV', unpaidCount: 11, amountDue: '1035.00', bootEligible: true},
];

export async function seedVehicles({database, clock}: Backend): Promise<void> {
  const today = getLocalDate(clock.getCurrentTime(), SETTINGS.timeZone);
  const permits = PERMITS.map(({remainingDays, ...permit}, index) => ({
    ...permit,
    id: createSeedId(4, index),
    state: 'CA',
    validFrom: addCalendarDays(today, remainingDays - 364),
    validTo: addCalendarDays(today, remainingDays),
  }));
  const scofflawEntries = SCOFFLAW_ENTRIES.map((entry, index) => ({
    ...entry,
    id: createSeedId(5, index),
  }));
  await database.insertInto('permits').values(permits).execute();
  await database.insertInto('scofflawEntries').values(scofflawEntries).execute();
}
