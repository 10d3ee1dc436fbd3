import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const DEV_CHOICES = {
  billing: ['succeeds', 'cancelled', 'fails', 'slow'],
  storeRecord: ['free', 'premium'],
  ad: ['shows', 'none', 'fails', 'throws', 'slow'],
  disk: ['has room', 'full'],
} as const;

export type DevSettings = { [Key in keyof typeof DEV_CHOICES]: (typeof DEV_CHOICES)[Key][number] };

/** How the stand-ins behave. It is kept outside the app's database, as a store's record would be. */
export const useDevSettings = create(
  persist(
    (): DevSettings => ({
      billing: 'succeeds',
      storeRecord: 'free',
      ad: 'shows',
      disk: 'has room',
    }),
    {
      name: 'holdwell-dev-settings',
      storage: createJSONStorage(() => (Platform.OS === 'web' ? localStorage : Storage)),
    },
  ),
);

export const usePanelOpen = create(() => false);
