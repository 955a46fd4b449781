import uuid from 'react-native-uuid';

/** For record IDs only: the library uses Math.random, so the result is no secret. */
export function generateId(): string {
  return uuid.v4();
}
