import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Time-ordered, so that the server's indexes grow at their end. */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
