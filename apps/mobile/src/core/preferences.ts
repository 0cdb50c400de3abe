import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { AppearanceChoice } from '../device/system';
import { storage } from './session/storage';

interface Preferences {
  appearance: AppearanceChoice;
}

/** Choices that belong to the phone, and so outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => storage),
  }),
);
