import type {ImportOptions, ImportResource} from '@curbmark/domain/imports';
import type {ZoneName} from './values/zones';

export interface ImportRequest extends ImportOptions {
  resource: ImportResource;
  file: {fileName: string; content: Uint8Array};
  dryRun?: boolean;
}

/** Everything that parsing needs, since the parser process has no database connection. */
export interface ImportJob extends ImportRequest {
  zones: ZoneName[];
  defaultState: string | null;
  timeZone: string;
  now: string;
}
