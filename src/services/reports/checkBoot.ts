import type {Vehicle} from '@curbmark/domain/plate';
import type {ScofflawEntry} from '@curbmark/domain/reference';
import {evaluateBootEligibility, type BootEligibility} from '@curbmark/domain/report';
import type {PlateCheckService} from '../plateCheck/plateCheckService';
import type {ShiftStore} from '../shifts/shiftStore';
import type {ReportService} from './reportService';

export interface BootCheck {
  eligibility: BootEligibility;
  scofflawEntry: ScofflawEntry | null;
  /** Whether the server confirmed the balance. */
  isLive: boolean;
  /** The time of the data. Null when neither the server nor the phone has any. */
  cachedAt: string | null;
}

interface BootCheckServices {
  plateCheckService: PlateCheckService;
  reportService: ReportService;
  shiftStore: ShiftStore;
}

/** Asks the server for the balance, because the driver may have paid since the last download. */
export async function checkBoot(
  {plateCheckService, reportService, shiftStore}: BootCheckServices,
  {plate, state}: Vehicle,
): Promise<BootCheck> {
  const query = {
    plate,
    state,
    zoneId: shiftStore.requireOpenShift().currentZone.id,
    spaceNumber: null,
  };
  const liveRecords = await plateCheckService.fetchServerRecords(query).catch(() => null);
  const records = liveRecords ?? (await plateCheckService.getLocalRecords(query).catch(() => null));
  const scofflawEntry = records?.scofflawEntry ?? null;
  const reports = await reportService.listVehicleReports(query);
  return {
    eligibility: evaluateBootEligibility(scofflawEntry, reports),
    scofflawEntry,
    isLive: liveRecords !== null,
    cachedAt: records?.cachedAt ?? null,
  };
}
