import type {AuthSession, SignInResult} from '@curbmark/domain/auth';
import type {Clock} from '../../capabilities/Clock';
import type {Keychain} from '../../capabilities/DeviceCapabilities';
import {defineStoredValue} from '../../database/appState';
import type {Database} from '../../database/schema';
import {ServiceError} from '../errors';
import {createObservable, type ReadonlyObservable} from '../observableValue';

// Only the token is in the keychain. The device ID must not outlive the ticket counter in SQLite.
const storedSession = defineStoredValue<AuthSession | null>('session', null);

export interface SessionStore {
  session: ReadonlyObservable<AuthSession | null>;
  getToken(): string | null;
  /** Throws when nobody is signed in. */
  requireSession(): AuthSession;
  saveSession(result: SignInResult): Promise<void>;
  /** Keeps every record and the outbox. */
  clearSession(cause: 'signOut' | 'rejectedToken'): Promise<void>;
  /** Whether the server ended the last session. It is not kept across a restart. */
  wasTokenRejected(): boolean;
}

export async function loadSessionStore(
  database: Database,
  keychain: Keychain,
  clock: Clock,
): Promise<SessionStore> {
  const cachedSession = await storedSession.readValue(database);
  const isUnexpired =
    cachedSession !== null && clock.getCurrentTime() < new Date(cachedSession.expiresAt);
  let currentToken = isUnexpired ? await keychain.getToken() : null;
  let wasTokenRejected = false;
  const session = createObservable(currentToken ? cachedSession : null);

  return {
    session,
    getToken: () => currentToken,
    wasTokenRejected: () => wasTokenRejected,
    requireSession() {
      const currentSession = session.getValue();
      if (!currentSession) {
        throw new ServiceError('unauthorized', 'No user is signed in');
      }
      return currentSession;
    },
    async saveSession({token, ...newSession}) {
      // Cleared first, so that an interruption cannot pair one user's token with another's name.
      await storedSession.writeValue(database, null);
      await keychain.setToken(token);
      await storedSession.writeValue(database, newSession);
      currentToken = token;
      session.setValue(newSession);
    },
    async clearSession(cause) {
      wasTokenRejected = cause === 'rejectedToken';
      await keychain.deleteToken();
      currentToken = null;
      session.setValue(null);
    },
  };
}
