import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/contexts/RuntimeContext';
import { useSessionUser } from '@/lib/session/use-session';
import { SIMULATED_NETWORK } from '../camera-simulator/simulated-link';
import { shootFrames, SIMULATED_BIB } from '../stand-ins/tethered-camera';
import { ControlChips } from './ControlChips';
import { ControlSwitch } from './ControlSwitch';

const BURST_SIZES = [1, 5, 20];

const FAULT_LABELS = {
  none: 'Accepts',
  permissionDenied: 'Cable access denied',
  pairingPending: 'Wi-Fi pairing waits',
  pairingRejected: 'Wi-Fi pairing declined',
  transferRefused: 'Refuses transfers',
  noCard: 'No card',
};

export function TetherControls(): ReactNode {
  const { apiUrl } = useServices();
  const shootBurst = useMutation({
    mutationFn: (frameCount: number) => shootFrames(apiUrl, frameCount),
  });
  if (!useSessionUser()?.roles.includes('photographer')) return null;
  return (
    <>
      <Section title={`The tethered camera shoots bib ${SIMULATED_BIB}`} variant="overline">
        <Row gap={8} wraps>
          {BURST_SIZES.map((frameCount) => (
            <Button
              key={frameCount}
              label={`Shoot ${frameCount}`}
              size="small"
              isBusy={shootBurst.isPending && shootBurst.variables === frameCount}
              onPress={() => shootBurst.mutate(frameCount)}
            />
          ))}
        </Row>
        <ErrorNotice error={shootBurst.error} />
        <ControlChips
          name="tetherBrand"
          labels={{ canon: 'Canon', nikon: 'Nikon', sony: 'Sony', other: 'Standard' }}
        />
        <ControlChips
          name="tetherQuality"
          labels={{ JPEG: 'JPEG', 'RAW+JPEG': 'RAW+JPEG', RAW: 'RAW only', HEIF: 'HEIF' }}
        />
        <RowGroup>
          <ListRow
            icon="key-outline"
            title={SIMULATED_NETWORK.ssid}
            subtitle={`Its Wi-Fi network, with the password ${SIMULATED_NETWORK.passphrase}`}
          />
          <ControlSwitch name="isCameraUnplugged" icon="unlink-outline" title="Unplug the camera" />
          <ControlSwitch name="isUploadSlow" icon="hourglass-outline" title="Slow uploads" />
          <ControlSwitch name="isRouteLost" icon="wifi-outline" title="Wi-Fi without internet" />
          <ControlSwitch
            name="isPhoneFull"
            icon="file-tray-full-outline"
            title="The phone is full"
          />
          <ControlSwitch name="isAppSuspended" icon="moon-outline" title="iOS suspends the app" />
        </RowGroup>
      </Section>
      <Section title="At its next connection, the camera" variant="overline">
        <ControlChips name="tetherFault" labels={FAULT_LABELS} />
      </Section>
    </>
  );
}
