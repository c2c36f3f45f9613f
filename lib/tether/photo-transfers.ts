import type { LocalDatabase } from '@/lib/database/database';
import type { AppServices } from '@/lib/services/app-services';
import type { Session } from '@/lib/session/session';
import { hasPro } from '@/lib/subscription/pro-gate';
import type { TransferDependencies } from '@/lib/uploads/transfer';
import { UploadQueue } from '@/lib/uploads/upload-queue';
import { ProgressMirror } from './progress-mirror';
import { TetherSession } from './tether-session';

interface PhotoTransferDependencies extends TransferDependencies {
  services: AppServices;
  session: Session;
  database: LocalDatabase;
  userId: string;
}

export interface PhotoTransfers {
  uploadQueue: UploadQueue;
  tether: TetherSession;
  /**
   * Runs both until the user is signed out. They do not stop with the screens, which Android can
   * destroy while its foreground service continues. A repeated call does nothing.
   */
  startPhotoTransfers(): Promise<void>;
}

export function createPhotoTransfers(dependencies: PhotoTransferDependencies): PhotoTransfers {
  const { services, session, settings, database, userId } = dependencies;

  function getPresetId(): string | null {
    const user = session.getCredentials()?.user;
    return user && hasPro(user) ? settings.getState().stylePresetId : null;
  }

  const uploadQueue = new UploadQueue(dependencies, database);
  const tether = new TetherSession({ services, database, uploadQueue, userId, getPresetId });
  const mirror = new ProgressMirror(services, database, uploadQueue, tether);
  let isStarted = false;

  async function startPhotoTransfers(): Promise<void> {
    if (isStarted) return;
    isStarted = true;
    const stopUploading = uploadQueue.startUploading();
    const stopMirroring = mirror.startMirroring();
    const unsubscribe = session.store.subscribe(({ credentials }) => {
      if (credentials?.user.id === userId) return;
      unsubscribe();
      stopUploading();
      stopMirroring();
      tether.disconnectCamera();
      isStarted = false;
    });
    await tether.restoreSession();
  }

  return { uploadQueue, tether, startPhotoTransfers };
}
