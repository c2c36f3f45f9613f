import { createApiClient, type ApiClient, type ApiCredentials } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { ArtStore } from '@/lib/art/art-store';
import { openAccountDatabase, type LocalDatabase } from '@/lib/database/database';
import { openRecorder } from '@/lib/recording/open-recorder';
import type { Recorder } from '@/lib/recording/recorder';
import { RunSync } from '@/lib/runs/run-sync';
import type { AppServices } from '@/lib/services/app-services';
import type { SettingsStore } from '@/lib/settings/settings-store';
import { createPhotoTransfers, type PhotoTransfers } from '@/lib/tether/photo-transfers';
import { TrainingSync } from '@/lib/training/training-sync';
import type { Session } from './session';
import { registerStoredAccount } from './stored-accounts';

/** The long-lived objects of one account on this phone, shared by screens and background tasks. */
export interface Account extends PhotoTransfers {
  userId: string;
  api: ApiClient;
  artStore: ArtStore;
  database: LocalDatabase;
  recorder: Recorder;
  runSync: RunSync;
  trainingSync: TrainingSync;
}

/** Credentials that act only as `userId`: once that user has signed out, nothing is sent. */
function createAccountCredentials(session: Session, userId: string): ApiCredentials {
  return {
    getToken() {
      const credentials = session.getCredentials();
      if (credentials?.user.id === userId) return credentials.token;
      throw new ApiError(401, 'unauthenticated', `User ${userId} is not signed in`);
    },
    handleRejectedToken: (token) => void session.expireToken(token),
  };
}

export async function openAccount(
  services: AppServices,
  session: Session,
  settings: SettingsStore,
  userId: string,
): Promise<Account> {
  const credentials = createAccountCredentials(session, userId);
  const api = createApiClient(services, credentials);
  await registerStoredAccount(services, userId);
  const database = await openAccountDatabase(services.sqlite, userId);
  return {
    userId,
    api,
    artStore: new ArtStore(services, api, database, userId),
    database,
    recorder: await openRecorder({ services, session, settings, database, userId }),
    runSync: new RunSync(api, database),
    trainingSync: new TrainingSync(api, database, services.clock),
    ...createPhotoTransfers({ services, session, settings, database, userId, api, credentials }),
  };
}
