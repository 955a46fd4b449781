import type {AuthSession} from '@curbmark/domain/auth';
import {useAppSelector} from './useAppSelector';

/** For screens that exist only after sign-in. */
export function useSession(): AuthSession {
  const session = useAppSelector(state => state.auth.session);
  if (!session) {
    throw new Error('useSession requires a signed-in user');
  }
  return session;
}
