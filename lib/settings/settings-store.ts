import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '@/lib/api/types';
import type { KeyValueStorage } from '@/lib/services/storage';

/** Preferences that belong to this phone. Those that follow the account are on the server. */
export interface Settings {
  theme: 'system' | 'light' | 'dark';
  /** The preset for photos from the camera; null while Style is off. */
  stylePresetId: string | null;
  preferredMode: Schemas['Role'];
  uploadSize: 'original' | 'reduced';
  areVoiceCuesEnabled: boolean;
  isAutopauseEnabled: boolean;
  isKeepAwakeEnabled: boolean;
}

export type SettingsStore = Mutate<StoreApi<Settings>, [['zustand/persist', unknown]]>;

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  stylePresetId: null,
  preferredMode: 'runner',
  uploadSize: 'original',
  areVoiceCuesEnabled: true,
  isAutopauseEnabled: true,
  isKeepAwakeEnabled: false,
};

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
