import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/contexts/AccountContext';
import type { TetherSetup } from '@/lib/database/schema/tether';
import { formatCount, formatInteger } from '@/lib/format/counts';
import { getConnectionMode } from '@/lib/tether/setup-form';
import { useQueueConditions, useRetryableFailure } from '@/lib/uploads/queries';
import { countUnsentUploads, type UploadCounts } from '@/lib/uploads/upload-rows';
import { SessionAlert } from './SessionAlert';

const NO_SIGNAL_ALERT = {
  title: 'Waiting for a signal',
  message: 'Keep shooting. Shots queue on this phone and upload by themselves.',
};

const CAMERA_NETWORK_ALERT = {
  title: "No internet on the camera's Wi-Fi",
  message:
    "Shots queue on this phone. To upload as you shoot, use the cable, or have the camera join this phone's hotspot.",
};

export function QueueAlerts({
  setup,
  counts,
}: {
  setup: TetherSetup;
  counts: UploadCounts;
}): ReactNode {
  const { uploadQueue } = useAccount();
  const { connection, pausedEventId } = useQueueConditions();
  const failure = useRetryableFailure(setup.eventId);
  const unsentCount = countUnsentUploads(counts);
  const isOnCameraNetwork = connection === 'unreachable' && getConnectionMode(setup) === 'wifi';
  return (
    <>
      {pausedEventId !== null && unsentCount > 0 && (
        <SessionAlert
          icon="pause-circle"
          title="Uploads paused"
          message="They resume when the camera reconnects."
        >
          <Button
            label={`Upload the ${formatInteger(unsentCount)} already on this phone`}
            size="small"
            onPress={() => uploadQueue.setPausedEvent(null)}
          />
        </SessionAlert>
      )}
      {connection !== 'online' && (
        <SessionAlert
          icon="cloud-offline"
          {...(isOnCameraNetwork ? CAMERA_NETWORK_ALERT : NO_SIGNAL_ALERT)}
        />
      )}
      {failure && (
        <SessionAlert
          icon="alert-circle"
          color="danger"
          title={`${formatCount(counts.failed, 'upload')} failed`}
          message={`${failure.failureMessage} Nothing is lost.`}
        >
          <Button
            label="Retry all"
            icon="refresh"
            size="small"
            onPress={() => uploadQueue.retryUploads(setup.eventId)}
          />
        </SessionAlert>
      )}
    </>
  );
}
