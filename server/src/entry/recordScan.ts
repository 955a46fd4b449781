import {randomUUID} from 'node:crypto';
import {foldCase, getLookupKeys, normalizePassCode} from '@curbmark/domain/passCode';
import {
  evaluatePassScan,
  type PassScan,
  type PassVerdict,
  type ScanResponse,
} from '@curbmark/domain/passScan';
import {getLocalDate} from '@curbmark/domain/time';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';
import {HttpError} from '../http/errors';
import {getSettings} from '../settings/queries';
import {addToGateCount, listPassCandidates, refreshPassUse, takeVersion} from './scanQueries';
import type {StoredScan} from './tables';

type ReceivedScan = PassScan & Pick<StoredScan, 'uploadedById' | 'receivedAt'>;

/** The answer is `admit` only when this scan is the one that consumes the pass. */
function applyLocalResult(verdict: PassVerdict, {localResult, usedAt}: PassScan): PassVerdict {
  if (localResult === 'admit' && verdict.result === 'alreadyUsed' && usedAt < verdict.usedAt) {
    return {result: 'admit'};
  }
  if (localResult !== null && localResult !== 'admit' && verdict.result === 'admit') {
    return {result: 'invalid', reason: 'unknown'};
  }
  return verdict;
}

async function judgeScan(transaction: Database, scan: ReceivedScan): Promise<StoredScan> {
  const {deviceId, localResult, usedAt, uploadedById, receivedAt} = scan;
  const candidates = await listPassCandidates(transaction, scan.code);
  const {pass, verdict} = evaluatePassScan(scan, candidates, localResult ? usedAt : receivedAt);
  const event = scan.eventId
    ? await transaction
        .selectFrom('events')
        .select('id')
        .where('id', '=', scan.eventId)
        .executeTakeFirst()
    : pass?.event;
  const {timeZone} = await getSettings(transaction);
  const code = pass?.code ?? scan.code;
  const result = localResult ?? verdict.result;

  return {
    id: scan.id ?? randomUUID(),
    code,
    eventId: event?.id ?? null,
    deviceId,
    usedAt,
    uploadedById,
    receivedAt,
    date: getLocalDate(localResult && usedAt < receivedAt ? usedAt : receivedAt, timeZone ?? 'UTC'),
    result,
    isLocalResult: localResult !== null,
    admittedPassId: pass && result === 'admit' && verdict.result !== 'invalid' ? pass.id : null,
    response: {
      ...applyLocalResult(verdict, scan),
      passCode: code,
      version: await takeVersion(transaction),
    },
    undoneAt: null,
    undoneById: null,
  };
}

async function insertScan(transaction: Database, scan: StoredScan): Promise<void> {
  await transaction.insertInto('passScans').values(scan).execute();
  if (scan.admittedPassId) {
    await refreshPassUse(transaction, scan.admittedPassId);
  }
  await addToGateCount(transaction, scan, 1);
}

async function retractScan(transaction: Database, scan: StoredScan): Promise<void> {
  await transaction.deleteFrom('passScans').where('id', '=', scan.id).execute();
  if (scan.admittedPassId) {
    await refreshPassUse(transaction, scan.admittedPassId);
  }
  if (!scan.undoneAt) {
    await addToGateCount(transaction, scan, -1);
  }
}

async function findEarlierRequest(
  transaction: Database,
  {id, code, deviceId}: PassScan,
): Promise<StoredScan | undefined> {
  if (!id) {
    return undefined;
  }
  const stored = await transaction
    .selectFrom('passScans')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (
    stored &&
    (stored.deviceId !== deviceId || !getLookupKeys(code).includes(foldCase(stored.code)))
  ) {
    throw new HttpError(422, 'invalid', `id: ${id} belongs to a scan of another code or device`);
  }
  return stored;
}

/** Decides and stores a scan under the reference lock, which all server instances share. */
export function recordScan(database: Database, request: ReceivedScan): Promise<ScanResponse> {
  const scan = {...request, code: normalizePassCode(request.code)};
  return runReferenceTransaction(database, async transaction => {
    const earlier = await findEarlierRequest(transaction, scan);
    if (earlier) {
      const isOverruled =
        !earlier.isLocalResult && scan.localResult !== null && scan.localResult !== earlier.result;
      if (!isOverruled) {
        return earlier.response;
      }
      // The answer never reached the gate, which acted on its own result instead.
      await retractScan(transaction, earlier);
    }
    const judgedScan = await judgeScan(transaction, scan);
    await insertScan(transaction, judgedScan);
    return judgedScan.response;
  });
}
