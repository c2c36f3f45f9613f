import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import type { TetherSetup } from '@/lib/database/schema/tether';
import { formatCount } from '@/lib/format/counts';
import { useRejoinNetwork, useTetherState } from '@/lib/tether/hooks';
import { getConnectionMode } from '@/lib/tether/setup-form';
import type { CameraState } from '@/lib/tether/tether-state';
import { describeProblem } from './camera-guides';
import { SessionAlert } from './SessionAlert';

function ConnectedAlerts({ camera }: { camera: CameraState }): ReactNode {
  return (
    <>
      {camera.unsupportedFormat && (
        <SessionAlert
          icon="warning"
          title={`Only ${camera.unsupportedFormat} files are arriving`}
          message="They can't go on sale. Set the camera's image quality to JPEG or RAW+JPEG."
        />
      )}
      {camera.isPhoneFull && (
        <SessionAlert
          icon="file-tray-full"
          color="danger"
          title="This phone is full"
          message="New shots wait on the camera. They are copied as uploads finish or you free some space."
        />
      )}
      {camera.isCardBypassed && (
        <SessionAlert
          icon="save"
          title="Shots may not be on your card"
          message="Set the camera to save to its card as well as the computer. These shots upload at full size."
        />
      )}
      {camera.unreadableFrameCount > 0 && (
        <SessionAlert
          icon="alert-circle"
          color="danger"
          title={`${formatCount(camera.unreadableFrameCount, 'file')} couldn't be copied`}
          message="Reconnect the camera to try again, or use Add from files with the card."
        />
      )}
    </>
  );
}

export function CameraAlerts({ setup }: { setup: TetherSetup }): ReactNode {
  const { tether } = useAccount();
  const { system } = useServices();
  const { status, problem, camera } = useTetherState();
  const rejoinNetwork = useRejoinNetwork(setup);
  if (status === 'connected') return camera && <ConnectedAlerts camera={camera} />;
  if (status === 'pairing') {
    return (
      <SessionAlert
        icon="key"
        color="distance"
        title="Confirm on the camera"
        message="If it asks about a new device, accept Splitframe."
      />
    );
  }
  return (
    <>
      {problem && (
        <SessionAlert
          icon="alert-circle"
          {...describeProblem(problem, { brand: setup.brand, mode: getConnectionMode(setup) })}
        >
          {status === 'blocked' && (
            <Button
              label="Try again"
              icon="refresh"
              size="small"
              onPress={() => tether.connectCamera()}
            />
          )}
          {problem === 'noCamera' && setup.ssid !== null && (
            <Button
              label={`Join ${setup.ssid} again`}
              icon="wifi"
              size="small"
              isBusy={rejoinNetwork.isPending}
              onPress={rejoinNetwork.mutate}
            />
          )}
          {problem === 'permissionDenied' && (
            <Button
              label="Open Settings"
              variant="text"
              size="small"
              onPress={system.openSettings}
            />
          )}
        </SessionAlert>
      )}
      {camera?.canListCard === false && (
        <SessionAlert
          icon="information-circle"
          color="distance"
          title="This camera can't catch up"
          message="It can't list its card, so shots taken while it is disconnected stay there. Bring them in later with Add from files."
        />
      )}
    </>
  );
}
