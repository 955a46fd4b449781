import type {PassScan, ScanResponse} from '@curbmark/domain/passScan';
import {applyTimeout} from '../applyTimeout';
import type {CoreServices} from '../CoreServices';
import {coalesceCalls} from '../coalesceCalls';
import {postScan} from './scanRequests';

export const VERDICT_TIMEOUT_MS = 1500;

/** Resolves to null when the phone has to decide by itself. */
type RequestVerdict = (scan: PassScan) => Promise<ScanResponse | null>;

/** After a timeout or a failure, no scan waits for the server until it has answered a request. */
export function createVerdictRequester({api, clock, networkType}: CoreServices): RequestVerdict {
  let isServerResponsive = true;

  api.interceptors.response.use(response => {
    isServerResponsive = true;
    return response;
  });

  // In return-to-base mode no other request would show that the server is back.
  const probeServer = coalesceCalls(async () => {
    await api.get('/health').catch(() => null);
  });

  return async scan => {
    if (networkType.getValue() === 'offline') {
      return null;
    }
    if (!isServerResponsive) {
      probeServer();
      return null;
    }
    const response = await applyTimeout(clock, postScan(api, scan), VERDICT_TIMEOUT_MS).catch(
      () => null,
    );
    isServerResponsive = response !== null;
    return response;
  };
}
