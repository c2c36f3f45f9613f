import { START_MS } from './tracks';

/** The fakes behind a recording. `location.deliverFixes` also moves the clock to the last fix. */
export function createRecordingServices() {
  const clock = { timeMs: START_MS, getTimeMs: () => clock.timeMs };
  const speech = { spokenTexts: [], speakText: (text) => void speech.spokenTexts.push(text) };

  const keepAwake = {
    activeTags: new Set(),
    keepScreenOn(tag) {
      keepAwake.activeTags.add(tag);
      return () => void keepAwake.activeTags.delete(tag);
    },
  };

  let handleBatch;
  const location = {
    access: 'granted',
    accessRequestCount: 0,
    isUpdating: false,
    getAccess: async () => location.access,
    async requestAccess() {
      location.accessRequestCount += 1;
      return location.access;
    },
    defineTask: (handler) => void (handleBatch = handler),
    startUpdates: async () => void (location.isUpdating = true),
    stopUpdates: async () => void (location.isUpdating = false),
    deliverFixes(fixes, { isAppInBackground = false } = {}) {
      clock.timeMs = Math.max(clock.timeMs, fixes.at(-1).t);
      return handleBatch({ fixes, isAppInBackground });
    },
  };

  return { clock, keepAwake, location, maps: null, speech };
}
