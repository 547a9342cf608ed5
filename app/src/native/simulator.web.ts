import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const SIMULATED_FIXES = {
  kochiCity: { lat: 33.559, lng: 133.531, accuracyM: 10 },
  katsurahama: { lat: 33.4971, lng: 133.5747, accuracyM: 10 },
  osaka: { lat: 34.69, lng: 135.5, accuracyM: 10 },
  imprecise: { lat: 33.559, lng: 133.531, accuracyM: 5000 },
};

export type Place = 'device' | 'denied' | keyof typeof SIMULATED_FIXES;

export interface Simulation {
  place: Place;
  /** Shown in place of the webcam. Without a webcam it is shown anyway. */
  sampleScene: boolean;
}

/** What the preview's panel has chosen. Until it is touched, the browser's own devices are used. */
export const simulator = createStore(
  persist((): Simulation => ({ place: 'device', sampleScene: false }), {
    name: 'kochi.simulator',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

/** Fired on the window. A page cannot open the browser's settings, so the panel answers instead. */
export const SETTINGS_WANTED = 'kochi:settings-wanted';
