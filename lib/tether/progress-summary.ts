import { formatCount, formatInteger } from '@/lib/format/counts';
import type { LiveProgress } from '@/lib/services/live-progress';
import type { QueueConditions } from '@/lib/uploads/upload-queue';
import { countAllUploads, countUnsentUploads, type UploadCounts } from '@/lib/uploads/upload-rows';
import type { TetherState } from './tether-state';

/** Returns what most needs the photographer's attention, if anything does. */
function describeObstacle(
  { status, camera }: TetherState,
  conditions: QueueConditions,
  counts: UploadCounts,
): string | null {
  if (conditions.isAppSuspended && status !== 'idle') return 'Open Splitframe to continue';
  if (conditions.pausedEventId) return 'Paused. Reconnect the camera';
  if (status === 'disconnected' || status === 'blocked') return 'Camera disconnected';
  if (camera?.isPhoneFull) return 'This phone is full';
  if (camera?.unsupportedFormat) return 'Set the camera to JPEG';
  if (conditions.connection !== 'online') return 'Waiting for a connection';
  return counts.failed > 0 ? `${formatCount(counts.failed, 'upload')} failed` : null;
}

function describeActivity({ status }: TetherState, counts: UploadCounts): string {
  const unsentCount = countUnsentUploads(counts);
  if (unsentCount > 0) return `Uploading, ${formatInteger(unsentCount)} to go`;
  if (counts.processing > 0) return 'Going on sale';
  if (status === 'searching' || status === 'pairing') return 'Waiting for the camera';
  if (counts.onSale > 0) return 'All on sale';
  return status === 'idle' ? 'Session ended' : 'Ready for your first shot';
}

export function summarizeProgress(
  tether: TetherState,
  conditions: QueueConditions,
  counts: UploadCounts,
): LiveProgress {
  const usesCamera = tether.status !== 'idle';
  const obstacle = describeObstacle(tether, conditions, counts);
  return {
    title: usesCamera && tether.setup ? tether.setup.eventName : 'Your race photos',
    statusText: obstacle ?? describeActivity(tether, counts),
    onSaleCount: counts.onSale,
    totalCount: countAllUploads(counts),
    needsAttention: obstacle !== null,
    usesCamera,
  };
}
