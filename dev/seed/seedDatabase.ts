import type {Backend} from '../backend/startBackend';
import {seedChalkMarks} from './seedChalkMarks';
import {seedEvents, seedGateActivity} from './seedEvents';
import {seedReports} from './seedReports';
import {seedReviewCases} from './seedReviewCases';
import {seedSessions} from './seedSessions';
import {seedTickets} from './seedTickets';
import {seedVehicles} from './seedVehicles';
import {TEST_LOGINS} from './testLogins';
import {SETTINGS, VIOLATION_CODES, ZONES} from './town';

/** Settings, staff, zones and violation codes: the starting point of most tests. */
export async function seedOperator({database}: Backend): Promise<void> {
  await database.updateTable('settings').set(SETTINGS).execute();
  await database.insertInto('officers').values(TEST_LOGINS).execute();
  await database.insertInto('zones').values(ZONES).execute();
  await database.insertInto('violationCodes').values(VIOLATION_CODES).execute();
}

/** The whole sample town, for the preview and the screenshots. */
export async function seedDatabase(backend: Backend): Promise<void> {
  await seedOperator(backend);
  await seedVehicles(backend);
  await seedSessions(backend);
  await seedTickets(backend);
  await seedReviewCases(backend);
  await seedReports(backend);
  await seedChalkMarks(backend);
  await seedEvents(backend);
  await seedGateActivity(backend);
}
