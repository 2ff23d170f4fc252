import { hasRole, type Viewer } from '../permissions.ts';
import { INVITE_CODE_LENGTH, type Role } from './schemas.ts';

export function grantableRoles(viewer: Viewer): Role[] {
  return hasRole(viewer, 'owner') ? ['worker', 'manager', 'owner'] : ['worker'];
}

/** In two halves, to be read aloud. Joining ignores the dash. */
export function formatInviteCode(code: string): string {
  const half = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}
