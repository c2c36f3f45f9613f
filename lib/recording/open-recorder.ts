import type { LocalDatabase } from '@/lib/database/database';
import type { AppServices } from '@/lib/services/app-services';
import type { Session } from '@/lib/session/session';
import type { SettingsStore } from '@/lib/settings/settings-store';
import { getStepCue } from '@/lib/workouts/step-cues';
import { Recorder } from './recorder';
import { getSplitCue } from './split-cues';

interface RecorderDependencies {
  services: AppServices;
  session: Session;
  settings: SettingsStore;
  database: LocalDatabase;
  userId: string;
}

/** Returns the account's recorder with any unsaved run restored, connected to speech and the session. */
export async function openRecorder({
  services,
  session,
  settings,
  database,
  userId,
}: RecorderDependencies): Promise<Recorder> {
  const recorder = new Recorder(services, database);

  recorder.store.subscribe(
    ({ status }) => void session.setExpiryDeferred(userId, status !== 'idle'),
  );
  recorder.store.subscribe((state, previousState) => {
    if (!settings.getState().areVoiceCuesEnabled) return;
    const units = session.getCredentials()?.user.units ?? 'km';
    for (const getCue of [getStepCue, getSplitCue]) {
      const cue = getCue(state, previousState, units);
      if (cue) services.speech.speakText(cue);
    }
  });

  await recorder.restoreRecording();
  return recorder;
}
