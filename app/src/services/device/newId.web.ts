import { v7 } from 'uuid';

export function newId(): string {
  return v7({ random: crypto.getRandomValues(new Uint8Array(16)) });
}
