import type { InitialState } from '@react-navigation/native';
import { usePendingInvite } from '../stores/pendingInvite';
import { currentMembership, useSession } from '../stores/session';
import { navigationRef } from './go';

function landingScreen(): string {
  if (!useSession.getState().token) return 'signIn';
  const status = currentMembership()?.member.status;
  if (!status || usePendingInvite.getState().code) return 'join';
  return status === 'active' ? 'organisation' : 'accessRemoved';
}

/** Where the person starts when no link leads elsewhere. */
export function landingState(): InitialState & { routes: { name: string }[] } {
  return { routes: [{ name: landingScreen() }] };
}

export function goToLanding(): void {
  navigationRef.resetRoot(landingState());
}
