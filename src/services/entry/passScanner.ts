import {normalizePassCode} from '@curbmark/domain/passCode';
import {
  evaluatePassScan,
  type PassDecision,
  type PassQuery,
  type PassScan,
  type ScanResponse,
} from '@curbmark/domain/passScan';
import {Mutex} from 'async-mutex';
import truncate from 'lodash/truncate';
import {insertLocalScan, type LocalScan} from '../../database/localScans';
import {enqueueRecord} from '../../database/outbox';
import type {CoreServices} from '../CoreServices';
import {ServiceError} from '../errors';
import {generateId} from '../generateId';
import {listLocalCandidates} from './listLocalCandidates';
import {createVerdictRequester} from './verdictRequester';

export interface ScanInput {
  eventId: string;
  /** As scanned or typed. */
  text: string;
  /** A keyboard-wedge scanner counts as a keyboard. */
  source: 'camera' | 'keyboard';
}

export interface PassScanner {
  /** Decides and records one scan. Resolves to null when `text` holds no code. */
  scanPass(input: ScanInput): Promise<LocalScan | null>;
  /** Evaluates a normalized code against the phone's list, and records nothing. */
  evaluateLocally(query: PassQuery): Promise<PassDecision>;
}

type GateScan = PassScan & {id: string; eventId: string};

export function createPassScanner(core: CoreServices): PassScanner {
  const {changes, clock, database, referenceService, sessionStore, syncService} = core;
  const requestVerdict = createVerdictRequester(core);
  // A scan must see the admission of the scan before it.
  const mutex = new Mutex();
  // The server may have admitted a scan that ended without a verdict, so its retry keeps the id.
  const unresolvedScanIds = new Map<string, string>();

  async function evaluateScan(scan: Omit<PassScan, 'localResult'>): Promise<PassDecision> {
    const candidates = await listLocalCandidates(database, scan.code, scan.deviceId);
    return evaluatePassScan(scan, candidates, scan.usedAt);
  }

  async function storeServerDecision(
    {id, eventId, usedAt}: GateScan,
    {passCode, version, ...verdict}: ScanResponse,
  ): Promise<LocalScan> {
    const localScan = {id, eventId, code: passCode, usedAt, verdict, version};
    // The server has the record and has consumed the pass, so a full phone must not hide the verdict.
    await insertLocalScan(database, localScan).catch(() => null);
    changes.emitEvent(['localScans']);
    return localScan;
  }

  async function queueLocalDecision(
    scan: GateScan,
    {pass, verdict}: PassDecision,
    authorId: string,
  ): Promise<LocalScan> {
    const {id, eventId, usedAt} = scan;
    const code = pass?.code ?? scan.code;
    const localScan = {id, eventId, code, usedAt, verdict, version: null};
    await syncService.commitRecords(['localScans'], async transaction => {
      await insertLocalScan(transaction, localScan);
      await enqueueRecord(transaction, {
        kind: 'scan',
        recordId: id,
        authorId,
        label: truncate(code),
        payload: {...scan, code, localResult: verdict.result},
        createdAt: usedAt,
      });
    });
    return localScan;
  }

  /** A download may have arrived during the request, even one that holds this scan's admission. */
  async function evaluateAfterRequest(scan: GateScan): Promise<PassDecision> {
    const {pass, verdict} = await evaluateScan(scan);
    const isOwnAdmission =
      verdict.result === 'alreadyUsed' &&
      verdict.usedByDeviceId === scan.deviceId &&
      verdict.usedAt === scan.usedAt;
    return {pass, verdict: isOwnAdmission ? {result: 'admit'} : verdict};
  }

  async function decideScan(
    scan: GateScan,
    authorId: string,
    isRetry: boolean,
  ): Promise<LocalScan> {
    const localDecision = await evaluateScan(scan);
    if (localDecision.verdict.result === 'alreadyUsed' && !isRetry) {
      return queueLocalDecision(scan, localDecision, authorId);
    }
    const response = await requestVerdict(scan);
    if (response) {
      return storeServerDecision(scan, response);
    }
    if (!referenceService.downloadState.getValue().cachedAt) {
      throw new ServiceError('passListIncomplete', 'The first download has not completed');
    }
    return queueLocalDecision(scan, await evaluateAfterRequest(scan), authorId);
  }

  async function scanCode(code: string, {eventId, source}: ScanInput): Promise<LocalScan> {
    const {deviceId, officer} = sessionStore.requireSession();
    const retryKey = `${eventId} ${code}`;
    const retriedId = unresolvedScanIds.get(retryKey);
    const scan = {
      id: retriedId ?? generateId(),
      code,
      deviceId,
      eventId,
      usedAt: clock.getCurrentTime().toISOString(),
      ignoreCase: source === 'keyboard',
      localResult: null,
    };
    unresolvedScanIds.set(retryKey, scan.id);
    const localScan = await decideScan(scan, officer.id, retriedId !== undefined);
    unresolvedScanIds.delete(retryKey);
    return localScan;
  }

  return {
    async scanPass(input) {
      const code = normalizePassCode(input.text);
      return code === '' ? null : mutex.runExclusive(() => scanCode(code, input));
    },
    evaluateLocally: async query =>
      evaluateScan({
        ...query,
        deviceId: sessionStore.requireSession().deviceId,
        usedAt: clock.getCurrentTime().toISOString(),
      }),
  };
}
