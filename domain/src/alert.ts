import type {SessionSource} from './parkingSession';
import {getSessionEnd, type PlateStatus} from './plateStatus';
import type {ScofflawEntry} from './reference';

export type AlertCause =
  | ({kind: 'scofflaw'} & Pick<ScofflawEntry, 'unpaidCount' | 'amountDue' | 'bootEligible'>)
  | {kind: 'permitExpired'; permitType: string; validTo: string}
  | {kind: 'sessionExpired'; source: SessionSource; endAt: string};

/** An expired session or permit raises no alert while another one keeps the vehicle legal. */
export function listAlertCauses(
  status: PlateStatus,
  scofflawEntry: ScofflawEntry | null,
): AlertCause[] {
  const causes: AlertCause[] = [];
  if (status.verdict === 'expired' && status.basis === 'session') {
    const {session} = status;
    causes.push({kind: 'sessionExpired', source: session.source, endAt: getSessionEnd(session)});
  }
  if (status.verdict === 'expired' && status.basis === 'permit') {
    const {permit} = status;
    causes.push({kind: 'permitExpired', permitType: permit.type, validTo: permit.validTo});
  }
  if (scofflawEntry) {
    const {unpaidCount, amountDue, bootEligible} = scofflawEntry;
    causes.push({kind: 'scofflaw', unpaidCount, amountDue, bootEligible});
  }
  return causes;
}

/** For one vehicle and shift, causes with the same key are one alert. */
export function getAlertCauseKey(cause: AlertCause): string {
  return cause.kind === 'sessionExpired' ? `${cause.kind}/${cause.endAt}` : cause.kind;
}
