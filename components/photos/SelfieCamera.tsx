import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ShutterButton } from '@/components/camera/ShutterButton';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { fixedColors } from '@/constants/colors';
import { gutters } from '@/constants/layout';
import { useServices } from '@/contexts/RuntimeContext';
import { getErrorMessage } from '@/lib/api/error-messages';
import { useIsOnline } from '@/lib/api/use-is-online';
import { playHaptic } from '@/lib/feedback/haptics';
import { useAnnouncement } from '@/lib/feedback/use-announcement';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useSelfieSearch } from '@/lib/photos/queries';
import type { CameraHandle } from '@/lib/services/camera';
import { FaceGuide } from './FaceGuide';

function getGuidance(
  search: { isPending: boolean; error: Error | null },
  isOnline: boolean,
): { instruction: string; color: string } {
  if (search.isPending) return { instruction: 'Looking for you…', color: fixedColors.brightGreen };
  if (!isOnline) return { instruction: "You're offline", color: fixedColors.gold };
  if (search.error) return { instruction: getErrorMessage(search.error), color: fixedColors.gold };
  return { instruction: 'Fit your face in the oval', color: fixedColors.white };
}

export function SelfieCamera({
  eventId,
  onSearched,
}: {
  eventId: string;
  onSearched: () => void;
}): ReactNode {
  const { camera } = useServices();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const search = useSelfieSearch(eventId);
  const { instruction, color } = getGuidance(search, isOnline);
  useAnnouncement(instruction);

  function startSearch(): void {
    if (!cameraRef.current) return;
    playHaptic('selection');
    search.mutate(cameraRef.current, { onSuccess: onSearched, onError: () => playHaptic('error') });
  }

  return (
    <>
      <camera.Preview ref={cameraRef} facing="front" onReady={() => setIsCameraReady(true)} />
      <Row style={[styles.header, { paddingTop: insets.top + 8 }]}>
        <IconButton
          icon="close"
          variant="overlay"
          accessibilityLabel="Close camera"
          onPress={navigateBack}
        />
      </Row>
      <Column justify="center" style={styles.instruction}>
        <Text role="heading" variant="sheetTitle" align="center" style={{ color }}>
          {instruction}
        </Text>
      </Column>
      <FaceGuide color={color} />
      <Column
        gap={16}
        align="center"
        style={[styles.footer, { paddingBottom: insets.bottom + 16 }]}
      >
        <Text variant="caption" align="center">
          By taking a selfie you agree that we compare your face with the photos of this race only.
          The selfie is then discarded.
        </Text>
        <ShutterButton
          accessibilityLabel="Take selfie and search"
          isBusy={search.isPending}
          isDisabled={!isCameraReady || !isOnline}
          onPress={startSearch}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: gutters.list, backgroundColor: fixedColors.scrim },
  instruction: {
    minHeight: 60,
    paddingHorizontal: gutters.form,
    backgroundColor: fixedColors.scrim,
  },
  footer: { paddingHorizontal: gutters.form, backgroundColor: fixedColors.scrim },
});
