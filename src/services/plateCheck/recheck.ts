import type {ParkingSession} from '@curbmark/domain/parkingSession';
import type {PlateCheckEvidence, PlateStatus} from '@curbmark/domain/plateStatus';
import {listSimilarPayments} from '@curbmark/domain/plateWarnings';
import type {PlateSnapshot} from './plateSnapshot';

export interface PlateRecheck {
  status: PlateStatus;
  /** When the verdict is not Legal: an active session for the same plate that names no state. */
  assumedStateSession: ParkingSession | null;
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
  const assumedState = listSimilarPayments(snapshot, plate, now).find(
    payment => payment.kind === 'assumedState',
  );
  return {
    status,
    assumedStateSession: assumedState && status.verdict !== 'legal' ? assumedState.session : null,
    evidence: {
      verdict: status.verdict,
      checkedAt: now.toISOString(),
      cachedAt: isLive ? null : snapshot.cachedAt,
      sessionSource: session?.source ?? null,
      sessionEndAt: session?.endAt ?? null,
    },
  };
}
