import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import {createUserClient} from '../backend/clients';
import type {Backend} from '../backend/startBackend';
import {createSeedId} from './seedIds';
import {OFFICER, SECOND_OFFICER} from './testLogins';
import {DOWNTOWN} from './town';

const MARKS = [
  {
    plate: '7KLM402',
    frontPos: 3,
    rearPos: 9,
    locationText: '118 Main St',
    ageMin: 61,
    officer: SECOND_OFFICER,
  },
  {
    plate: '8TRW115',
    frontPos: 12,
    rearPos: 5,
    locationText: '124 Main St',
    ageMin: 48,
    officer: OFFICER,
  },
];

export async function seedChalkMarks(backend: Backend): Promise<void> {
  for (const [index, {ageMin, officer, ...mark}] of MARKS.entries()) {
    const {deviceId} = await createUserClient(backend, officer);
    const markedAt = addDuration(backend.clock.getCurrentTime(), -ageMin * MINUTE_MS);
    await backend.database
      .insertInto('chalkMarks')
      .values({
        ...mark,
        id: createSeedId(60, index),
        state: 'CA',
        zoneId: DOWNTOWN.id,
        markedAt,
        officerId: officer.id,
        deviceId,
        uploadedById: officer.id,
        receivedAt: markedAt,
      })
      .execute();
  }
}
