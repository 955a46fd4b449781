import {randomUUID} from 'node:crypto';
import {vehicleSchema, type Vehicle} from '@curbmark/domain/plate';
import {getSessionPhase} from '@curbmark/domain/plateStatus';
import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import type {Backend} from '../backend/startBackend';
import {PAY_BY_CELL_FEED, postSessions, SAMPLE_FEEDS} from './sampleFeeds';

const PAYMENT_DURATION_MS = 30 * MINUTE_MS;

export interface DriverAction extends Vehicle {
  action: 'pay' | 'extend' | 'stop';
  zoneCode: string;
}

/** Sets the end of each active session of `vehicle`, and returns their number. */
async function updateActiveSessions(
  backend: Backend,
  vehicle: Vehicle,
  getEndAt: (currentEndAt: string | null) => string,
): Promise<number> {
  const sessions = await backend.database
    .selectFrom('sessions')
    .selectAll()
    .where(eb => eb.and(vehicle))
    .where(
      'feedId',
      'in',
      SAMPLE_FEEDS.map(feed => feed.id),
    )
    .execute();
  const activeSessions = sessions.filter(
    session => getSessionPhase(session, backend.clock.getCurrentTime()) === 'active',
  );
  for (const feed of SAMPLE_FEEDS) {
    const updates = activeSessions
      .filter(session => session.feedId === feed.id)
      .map(session => ({
        ...session,
        state: session.isStateAssumed ? null : session.state,
        endAt: getEndAt(session.endAt),
      }));
    if (updates.length > 0) {
      await postSessions(backend, feed, updates);
    }
  }
  return activeSessions.length;
}

/** Pays, extends or stops as a driver would. Returns a message for the dev panel. */
export async function applyDriverAction(backend: Backend, request: DriverAction): Promise<string> {
  const vehicle = vehicleSchema.safeParse(request).data;
  if (!vehicle) {
    return 'Enter a plate of 2 to 8 letters or digits.';
  }
  const now = backend.clock.getCurrentTime().toISOString();
  if (request.action === 'pay') {
    await postSessions(backend, PAY_BY_CELL_FEED, [
      {
        ...vehicle,
        externalId: randomUUID(),
        zoneCode: request.zoneCode,
        startAt: now,
        endAt: addDuration(now, PAYMENT_DURATION_MS),
      },
    ]);
    return `${vehicle.plate} has paid.`;
  }
  const isStop = request.action === 'stop';
  const sessionCount = await updateActiveSessions(backend, vehicle, endAt =>
    isStop ? now : addDuration(endAt ?? now, PAYMENT_DURATION_MS),
  );
  if (sessionCount === 0) {
    return `${vehicle.plate} has no active session.`;
  }
  return `${vehicle.plate} has ${isStop ? 'stopped' : 'extended'} its session.`;
}
