import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearance = create(
  persist((): { appearance: Appearance } => ({ appearance: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
