import type {Officer} from '@curbmark/domain/officer';
import {sql} from 'kysely';
import {isUniqueViolation} from '../database/constraintErrors';
import type {Database} from '../database/schema';
import {HttpError} from '../http/errors';

export function findActiveOfficerByEmail(
  database: Database,
  email: string,
): Promise<Officer | undefined> {
  return database
    .selectFrom('officers')
    .selectAll()
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
}

export function listOfficers(database: Database): Promise<Officer[]> {
  return database.selectFrom('officers').selectAll().orderBy('name').execute();
}

async function upsertOfficer(database: Database, officer: Officer): Promise<void> {
  try {
    await database
      .insertInto('officers')
      .values(officer)
      .onConflict(conflict => conflict.column('id').doUpdateSet(officer))
      .execute();
  } catch (error) {
    if (isUniqueViolation(error)) {
      throw new HttpError(409, 'emailInUse', `Another officer has email ${officer.email}`);
    }
    throw error;
  }
}

async function assertActiveSupervisorExists(database: Database): Promise<void> {
  await database
    .selectFrom('officers')
    .select('id')
    .where('role', '=', 'supervisor')
    .where('active', '=', true)
    .executeTakeFirstOrThrow(
      () => new HttpError(409, 'lastSupervisor', 'At least one supervisor must stay active'),
    );
}

/** Deactivation and a change of role revoke the officer's session tokens. */
export function saveOfficer(database: Database, officer: Officer): Promise<Officer> {
  return database.transaction().execute(async transaction => {
    // Without the lock, two supervisors could deactivate each other concurrently.
    await sql`lock table officers in share row exclusive mode`.execute(transaction);
    const previous = await transaction
      .selectFrom('officers')
      .select('role')
      .where('id', '=', officer.id)
      .executeTakeFirst();
    await upsertOfficer(transaction, officer);
    if (previous?.role === 'supervisor') {
      await assertActiveSupervisorExists(transaction);
    }
    if (!officer.active || officer.role !== previous?.role) {
      await transaction.deleteFrom('authSessions').where('officerId', '=', officer.id).execute();
    }
    return officer;
  });
}
