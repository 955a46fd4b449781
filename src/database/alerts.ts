import type {AlertCause} from '@curbmark/domain/alert';
import type {Vehicle} from '@curbmark/domain/plate';
import {sql} from 'kysely';
import {parseJson, serializeJson, type Json} from './json';
import type {Database} from './schema';

export interface Alert extends Vehicle {
  /** Derived from the shift, the vehicle and the cause. Its notification has the same ID. */
  id: string;
  shiftId: string;
  cause: AlertCause;
  createdAt: string;
  /** The time of the data that last changed the alert. Older data cannot change it. */
  cachedAt: string;
  read: boolean;
  /** The cause no longer holds. The row stays, so that the same cause never notifies twice. */
  isWithdrawn: boolean;
}

export interface AlertTable extends Omit<Alert, 'cause' | 'read' | 'isWithdrawn'> {
  cause: Json<AlertCause>;
  read: number;
  isWithdrawn: number;
}

/** A shift's alerts, or those of one vehicle in it. */
export type AlertFilter = {shiftId: string} & Partial<Vehicle>;

function parseRow(row: AlertTable): Alert {
  return {
    ...row,
    cause: parseJson(row.cause),
    read: Boolean(row.read),
    isWithdrawn: Boolean(row.isWithdrawn),
  };
}

/** A stored alert keeps its `createdAt` and `read`. */
export async function saveAlert(database: Database, alert: Alert): Promise<void> {
  const changes = {
    cause: serializeJson(alert.cause),
    cachedAt: alert.cachedAt,
    isWithdrawn: Number(alert.isWithdrawn),
  };
  await database
    .insertInto('alerts')
    .values({...alert, ...changes, read: Number(alert.read)})
    .onConflict(conflict => conflict.column('id').doUpdateSet(changes))
    .execute();
}

/** Includes withdrawn alerts. */
export async function listStoredAlerts(database: Database, filter: AlertFilter): Promise<Alert[]> {
  const rows = await database
    .selectFrom('alerts')
    .selectAll()
    .where(eb => eb.and(filter))
    .execute();
  return rows.map(parseRow);
}

/** Newest first. */
export async function listActiveAlerts(database: Database, shiftId: string): Promise<Alert[]> {
  const rows = await database
    .selectFrom('alerts')
    .selectAll()
    .where(eb => eb.and({shiftId, isWithdrawn: 0}))
    .orderBy(sql`rowid`, 'desc')
    .execute();
  return rows.map(parseRow);
}

export async function countUnreadAlerts(database: Database, shiftId: string): Promise<number> {
  const {alertCount} = await database
    .selectFrom('alerts')
    .select(eb => eb.fn.countAll<number>().as('alertCount'))
    .where(eb => eb.and({shiftId, isWithdrawn: 0, read: 0}))
    .executeTakeFirstOrThrow();
  return alertCount;
}

/** Returns the IDs of the alerts that were unread. */
export async function markAlertsRead(database: Database, filter: AlertFilter): Promise<string[]> {
  const rows = await database
    .updateTable('alerts')
    .set({read: 1})
    .where(eb => eb.and({...filter, read: 0}))
    .returning('id')
    .execute();
  return rows.map(({id}) => id);
}

export async function deleteAlertsOfEndedShifts(database: Database): Promise<void> {
  const openShiftIds = database.selectFrom('shifts').select('id').where('endedAt', 'is', null);
  await database.deleteFrom('alerts').where('shiftId', 'not in', openShiftIds).execute();
}
