import { create } from 'zustand';

/** The code of an invite link that was opened while signed out. `services/pendingInvite` decides who gets it. */
export const usePendingInvite = create((): { code: string | null } => ({ code: null }));
