import type {DeviceRegistration} from '@curbmark/domain/auth';
import type {Officer} from '@curbmark/domain/officer';

export interface AuthTables {
  officers: Officer;
  devices: DeviceRegistration & {id: string; lastSyncAt: string | null};
  deviceOfficers: {deviceId: string; officerId: string; lastSignInAt: string};
  signInCodes: {
    email: string;
    /** Null once the code has been used. */
    codeHash: string | null;
    expiresAt: string;
    failedAttemptCount: number;
    requestCount: number;
    windowStartedAt: string;
  };
  authSessions: {tokenHash: string; officerId: string; deviceId: string; expiresAt: string};
}
