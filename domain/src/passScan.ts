import {z} from 'zod';
import {eventSchema, type Event, type Pass} from './event';
import {
  createRequiredTextSchema,
  deviceIdSchema,
  idSchema,
  instantSchema,
  makeOptional,
} from './fields';
import {foldCase, getCanonicalCode, MAX_PASS_CODE_LENGTH} from './passCode';

export const SCAN_RESULTS = ['admit', 'alreadyUsed', 'invalid'] as const;
export type ScanResult = (typeof SCAN_RESULTS)[number];

const INVALID_REASONS = ['unknown', 'wrongEvent', 'revoked', 'eventEnded'] as const;

export const passScanSchema = z.object({
  /** Makes a repeat harmless. Without it, each request is a new scan. */
  id: idSchema.optional(),
  code: createRequiredTextSchema(MAX_PASS_CODE_LENGTH),
  deviceId: deviceIdSchema,
  usedAt: instantSchema,
  eventId: makeOptional(idSchema),
  /** Lets a typed code match in any case, if only one pass does. */
  ignoreCase: z.boolean().default(false),
  /** The result that the phone already showed. */
  localResult: makeOptional(z.enum(SCAN_RESULTS)),
});
export type PassScan = z.infer<typeof passScanSchema>;

const admitSchema = z.object({result: z.literal('admit')});
const alreadyUsedSchema = z.object({
  result: z.literal('alreadyUsed'),
  usedAt: instantSchema,
  usedByDeviceId: deviceIdSchema.nullable(),
});
const invalidSchema = z.object({
  result: z.literal('invalid'),
  reason: z.enum(INVALID_REASONS),
  /** With `wrongEvent`, the event that the pass is for. */
  passEvent: eventSchema.optional(),
});
export type PassVerdict = z.infer<
  typeof admitSchema | typeof alreadyUsedSchema | typeof invalidSchema
>;

const receiptFields = {
  /** The matching pass's own spelling of the code, or else the scanned one. */
  passCode: z.string(),
  /** A downloaded pass or gate count with a higher version includes this scan. */
  version: z.int(),
};
export const scanResponseSchema = z.discriminatedUnion('result', [
  admitSchema.extend(receiptFields),
  alreadyUsedSchema.extend(receiptFields),
  invalidSchema.extend(receiptFields),
]);
export type ScanResponse = z.infer<typeof scanResponseSchema>;

/** An admission at a gate that the server would have refused. */
export const conflictSchema = z.object({
  id: idSchema,
  code: z.string(),
  reason: z.enum(['alreadyUsed', ...INVALID_REASONS]),
  deviceId: deviceIdSchema,
  usedAt: instantSchema,
  /** With `alreadyUsed`, the admission that won. */
  firstDeviceId: deviceIdSchema.nullable(),
  firstUsedAt: instantSchema.nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;

export interface PassCandidate extends Pick<
  Pass,
  'code' | 'revokedAt' | 'usedAt' | 'usedByDeviceId'
> {
  event: Event;
}

export type PassQuery = Pick<PassScan, 'code' | 'eventId' | 'ignoreCase'>;

export interface PassDecision<Candidate = PassCandidate> {
  verdict: PassVerdict;
  /** Undefined when the code is unknown. */
  pass?: Candidate;
}

function matchWithinEvent<Candidate extends PassCandidate>(
  {code, ignoreCase}: PassQuery,
  passes: Candidate[],
): Candidate | undefined {
  const caseMatches = passes.filter(pass => foldCase(pass.code) === foldCase(code));
  return (
    passes.find(pass => pass.code === code) ??
    passes.find(pass => getCanonicalCode(pass.code) === getCanonicalCode(code)) ??
    (ignoreCase && caseMatches.length === 1 ? caseMatches[0] : undefined)
  );
}

/** Prefers the event of `query`, then the earliest event that has not ended, then the latest. */
function findPass<Candidate extends PassCandidate>(
  query: PassQuery,
  candidates: Candidate[],
  now: string,
): Candidate | undefined {
  const matches = candidates
    .filter(pass => {
      const eventPasses = candidates.filter(({event}) => event.id === pass.event.id);
      return matchWithinEvent(query, eventPasses) === pass;
    })
    .sort((a, b) => Date.parse(a.event.startsAt) - Date.parse(b.event.startsAt));
  return (
    matches.find(({event}) => event.id === query.eventId) ??
    matches.find(({event}) => now < event.endsAt) ??
    matches.at(-1)
  );
}

function evaluatePass(pass: PassCandidate, eventId: string | null, now: string): PassVerdict {
  if (eventId !== null && pass.event.id !== eventId) {
    return {result: 'invalid', reason: 'wrongEvent', passEvent: pass.event};
  }
  if (pass.revokedAt !== null && pass.revokedAt <= now) {
    return {result: 'invalid', reason: 'revoked'};
  }
  if (pass.usedAt !== null) {
    return {result: 'alreadyUsed', usedAt: pass.usedAt, usedByDeviceId: pass.usedByDeviceId};
  }
  // startsAt is not checked, because gates open early.
  return now < pass.event.endsAt ? {result: 'admit'} : {result: 'invalid', reason: 'eventEnded'};
}

/** `candidates` are the passes of any event that `getLookupKeys(query.code)` selects. */
export function evaluatePassScan<Candidate extends PassCandidate>(
  query: PassQuery,
  candidates: Candidate[],
  now: string,
): PassDecision<Candidate> {
  const pass = findPass(query, candidates, now);
  return pass
    ? {pass, verdict: evaluatePass(pass, query.eventId, now)}
    : {verdict: {result: 'invalid', reason: 'unknown'}};
}
