import { createApiClient, type ApiClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { openAccountDatabase, type LocalDatabase } from '@/lib/database/database';
import { openRecorder } from '@/lib/recording/open-recorder';
import type { Recorder } from '@/lib/recording/recorder';
import { RunSync } from '@/lib/runs/run-sync';
import type { AppServices } from '@/lib/services/app-services';
import { UploadQueue } from '@/lib/uploads/upload-queue';
import type { SettingsStore } from '@/lib/settings/settings-store';
import type { Session } from './session';

/** The long-lived objects of one account on this phone, shared by screens and background tasks. */
export interface Account {
  userId: string;
  api: ApiClient;
  database: LocalDatabase;
  recorder: Recorder;
  runSync: RunSync;
  uploadQueue: UploadQueue;
}

/** A client that acts only as `userId`: once that user has signed out, it sends nothing. */
export function createAccountApiClient(
  services: AppServices,
  session: Session,
  userId: string,
): ApiClient {
  return createApiClient(services, {
    getToken() {
      const credentials = session.getCredentials();
      if (credentials?.user.id === userId) return credentials.token;
      throw new ApiError(401, 'unauthenticated', `User ${userId} is not signed in`);
    },
    handleRejectedToken: (token) => void session.expireToken(token),
  });
}

export async function openAccount(
  services: AppServices,
  session: Session,
  settings: SettingsStore,
  userId: string,
): Promise<Account> {
  const api = createAccountApiClient(services, session, userId);
  const database = await openAccountDatabase(services.sqlite, userId);
  return {
    userId,
    api,
    database,
    recorder: await openRecorder({ services, session, settings, database, userId }),
    runSync: new RunSync(api, database),
    uploadQueue: new UploadQueue(services, api, database),
  };
}
