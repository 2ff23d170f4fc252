import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The code of an invite link that was opened while signed out. It is stored, as a mailed link opens a new tab. */
export const usePendingInvite = create(
  persist((): { code: string | null } => ({ code: null }), {
    name: 'pending-invite',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
