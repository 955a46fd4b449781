import type {ParkingSession} from '@curbmark/domain/parkingSession';
import type {PlateCheckEvidence, PlateStatus} from '@curbmark/domain/plateStatus';
import {getSimilarSessionKind} from '@curbmark/domain/plateWarnings';
import type {PlateSnapshot} from './plateSnapshot';

export interface PlateRecheck {
  status: PlateStatus;
  /** An active session for the same plate, whose feed gave no state. */
  assumedStateSession: ParkingSession | undefined;
  evidence: PlateCheckEvidence;
}

interface RecheckInput {
  plate: string;
  snapshot: PlateSnapshot;
  status: PlateStatus;
  isLive: boolean;
  now: Date;
}

export function createRecheck({plate, snapshot, status, isLive, now}: RecheckInput): PlateRecheck {
  const session = status.basis === 'session' ? status.session : null;
  return {
    status,
    assumedStateSession: snapshot.similarSessions.find(
      candidate => getSimilarSessionKind(candidate, plate) === 'assumedState',
    ),
    evidence: {
      verdict: status.verdict,
      checkedAt: now.toISOString(),
      cachedAt: isLive ? null : snapshot.cachedAt,
      sessionSource: session?.source ?? null,
      sessionEndAt: session?.endAt ?? null,
    },
  };
}
