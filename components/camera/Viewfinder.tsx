import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FittedFrame } from '@/components/ui/FittedFrame';
import { Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Headers';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionDenied } from '@/components/ui/PermissionDenied';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/contexts/RuntimeContext';
import { useCameraPermission } from '@/lib/camera/use-camera-permission';
import { playHaptic } from '@/lib/feedback/haptics';
import { importPhoto, useLibraryPhoto } from '@/lib/images/import-photo';
import type { CameraHandle, CameraPreviewProps, FlashMode } from '@/lib/services/camera';
import type { LocalImage } from '@/lib/services/files';
import { ShutterButton } from './ShutterButton';

/** The shape of a phone's sensor, so that the shot is what the viewfinder showed. */
const SENSOR_ASPECT_RATIO = 3 / 4;

const FLASH_MODES: Record<FlashMode, { icon: IconName; nextMode: FlashMode }> = {
  off: { icon: 'flash-off-outline', nextMode: 'auto' },
  auto: { icon: 'flash-outline', nextMode: 'on' },
  on: { icon: 'flash', nextMode: 'off' },
};

export type CameraSettings = Required<Pick<CameraPreviewProps, 'facing' | 'flash'>>;

interface ViewfinderProps {
  settings: CameraSettings;
  isBusy: boolean;
  onSettingsChange: (settings: CameraSettings) => void;
  onCapture: (getPhoto: () => Promise<LocalImage>) => void;
  onClose: () => void;
}

export function Viewfinder({
  settings: { facing, flash },
  isBusy,
  onSettingsChange,
  onCapture,
  onClose,
}: ViewfinderProps): ReactNode {
  const { camera, files } = useServices();
  const permission = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const libraryPhoto = useLibraryPhoto((photo) => onCapture(async () => photo));

  function takePhoto(): void {
    const handle = cameraRef.current;
    if (!handle) return;
    playHaptic('selection');
    onCapture(async () => importPhoto(files, await handle.takePhoto()));
  }

  if (permission === 'denied') {
    return (
      <Screen header={<StackHeader title="Camera" onBack={onClose} />}>
        <ScrollContent>
          <PermissionDenied
            icon="camera-outline"
            title="Camera access is off"
            message="Allow the camera in Settings to take a photo, or style one you already have."
          >
            <Button
              label="Choose from library"
              variant="outlined"
              isBusy={isBusy || libraryPhoto.isPending}
              onPress={libraryPhoto.mutate}
            />
          </PermissionDenied>
        </ScrollContent>
      </Screen>
    );
  }

  const flashButton = (
    <IconButton
      icon={FLASH_MODES[flash].icon}
      accessibilityLabel={`Flash ${flash}`}
      onPress={() => onSettingsChange({ facing, flash: FLASH_MODES[flash].nextMode })}
    />
  );
  const controls = (
    <Row justify="space-around" style={styles.controls}>
      <IconButton
        icon="images-outline"
        accessibilityLabel="Choose from library"
        isDisabled={isBusy}
        onPress={libraryPhoto.mutate}
      />
      <ShutterButton
        accessibilityLabel="Take photo"
        isBusy={isBusy || libraryPhoto.isPending}
        isDisabled={!isCameraReady}
        onPress={takePhoto}
      />
      <IconButton
        icon="camera-reverse-outline"
        accessibilityLabel={facing === 'back' ? 'Use front camera' : 'Use back camera'}
        isDisabled={isBusy}
        onPress={() => onSettingsChange({ flash, facing: facing === 'back' ? 'front' : 'back' })}
      />
    </Row>
  );

  return (
    <Screen
      header={<StackHeader title="Camera" actions={flashButton} onBack={onClose} />}
      footer={controls}
    >
      <FittedFrame aspectRatio={SENSOR_ASPECT_RATIO}>
        {() => (
          <>
            {permission === 'granted' && (
              <camera.Preview
                ref={cameraRef}
                facing={facing}
                flash={flash}
                onReady={() => setIsCameraReady(true)}
              />
            )}
            {flash !== 'off' && (
              <PhotoLabel text={`Flash ${flash}`} icon="flash" style={styles.flashLabel} />
            )}
          </>
        )}
      </FittedFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: 8 },
  flashLabel: { alignSelf: 'center', marginTop: 12 },
});
