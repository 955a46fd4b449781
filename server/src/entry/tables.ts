import type {Event, GateCount, Pass} from '@curbmark/domain/event';
import type {ScanResponse, ScanResult} from '@curbmark/domain/passScan';
import type {Generated, GeneratedAlways} from 'kysely';
import type {Versioned} from '../database/schema';

export interface StoredScan {
  id: string;
  code: string;
  /** The gate's event. Null when it does not exist. */
  eventId: string | null;
  deviceId: string;
  usedAt: string;
  uploadedById: string;
  receivedAt: string;
  /** The date of `usedAt` under which the scan is counted. */
  date: string;
  /** What the gate showed. */
  result: ScanResult;
  isLocalResult: boolean;
  /** Set when the gate admitted a pass that was valid at the time, whether or not it was used. */
  admittedPassId: string | null;
  /** The answer to this scan, and to every repeat of it. */
  response: ScanResponse;
  undoneAt: string | null;
  undoneById: string | null;
}

export interface EntryTables {
  events: Event & Versioned;
  gateCounts: Omit<GateCount, 'id' | 'version'> & Versioned & {id: Generated<string>};
  passes: Omit<Pass, 'status' | 'version'> & Versioned & {status: GeneratedAlways<Pass['status']>};
  passScans: StoredScan;
}
