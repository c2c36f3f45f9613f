import type { Job } from '../jobs/job.js';
import { deleteMediaJob } from '../media/deletion.js';
import { erasePhotosJob } from './account-deletion/photos.js';
import { notifyAlertMatchesJob } from './alerts/matches.js';
import { deleteExpiredRowsJob, deleteTemporaryFilesJob } from './maintenance/jobs.js';
import { sendPushJob } from './notifications/push.js';
import { expireOrderJob } from './orders/cancellation.js';
import { refundPaymentJob } from './orders/refunds.js';
import { deletePhotoFilesJob } from './photos/files.js';
import { deleteUnattachedImagesJob } from './posts/images.js';
import { purgeDeletedPresetsJob } from './presets/jobs.js';
import { failStalledPhotosJob, processPhotoJob } from './processing/jobs.js';
import { linkFacesJob } from './search/jobs.js';
import { deleteAbandonedUploadsJob } from './uploads/jobs.js';

/** Every job that the worker runs. */
export const jobs: Job[] = [
  deleteAbandonedUploadsJob,
  deleteExpiredRowsJob,
  deleteMediaJob,
  deletePhotoFilesJob,
  deleteTemporaryFilesJob,
  deleteUnattachedImagesJob,
  erasePhotosJob,
  expireOrderJob,
  failStalledPhotosJob,
  linkFacesJob,
  notifyAlertMatchesJob,
  processPhotoJob,
  purgeDeletedPresetsJob,
  refundPaymentJob,
  sendPushJob,
];
