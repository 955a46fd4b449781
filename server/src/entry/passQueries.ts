import {createHash, randomInt, randomUUID} from 'node:crypto';
import type {Pass, PassBatch} from '@curbmark/domain/event';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';
import {createNotFoundError} from '../http/errors';
import {getEvent} from './eventQueries';
import {addToGateCount, refreshPassUse} from './scanQueries';

/** 32 symbols, without 0, 1, I and O, which are confused when a code is typed. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
/** 60 random bits. */
const CODE_LENGTH = 12;

function generateCode(): string {
  return Array.from({length: CODE_LENGTH}, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Returns the same version 8 UUID for the same `parts`. */
function deriveId(...parts: (string | number)[]): string {
  const hex = createHash('sha256').update(parts.join()).digest('hex');
  return `${hex.slice(0, 12)}8${hex.slice(13, 16)}8${hex.slice(17, 32)}`;
}

export function getPass(database: Database, id: string): Promise<Pass> {
  return database
    .selectFrom('passes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('pass', id));
}

export function generatePasses(
  database: Database,
  eventId: string,
  {id: batchId = randomUUID(), count, prefix}: PassBatch,
): Promise<Pass[]> {
  const passes = Array.from({length: count}, (_, index) => ({
    id: deriveId(eventId, batchId, index),
    code: prefix + generateCode(),
    eventId,
  }));
  return runReferenceTransaction(database, async transaction => {
    await getEvent(transaction, eventId);
    return (
      transaction
        .insertInto('passes')
        .values(passes)
        // The no-op update makes a repeated batch return its stored passes.
        .onConflict(conflict => conflict.column('id').doUpdateSet({eventId}))
        .returningAll()
        .execute()
    );
  });
}

/** Makes the pass unused and removes its admissions from the counts. The scans stay logged. */
export function undoAdmission(
  database: Database,
  passId: string,
  undo: {undoneAt: string; undoneById: string},
): Promise<Pass> {
  return runReferenceTransaction(database, async transaction => {
    const undoneScans = await transaction
      .updateTable('passScans')
      .set(undo)
      .where('admittedPassId', '=', passId)
      .where('undoneAt', 'is', null)
      .returningAll()
      .execute();
    await refreshPassUse(transaction, passId);
    for (const scan of undoneScans) {
      await addToGateCount(transaction, scan, -1);
    }
    return getPass(transaction, passId);
  });
}
