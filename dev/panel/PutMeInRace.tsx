import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { radii } from '@/constants/layout';
import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { readData } from '@/lib/api/client';
import { useCameraPermission } from '@/lib/camera/use-camera-permission';
import { eventKeys, type RaceEvent } from '@/lib/events/queries';
import { captureSelfie } from '@/lib/photos/selfie';
import type { CameraHandle } from '@/lib/services/camera';
import { callDevApi } from '../dev-api';

const SAMPLE_EVENT_NAME = 'Harbour Half Marathon';

function FaceCapture({ event }: { event: RaceEvent }): ReactNode {
  const { services, queryClient } = useRuntime();
  const permission = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const addPhotos = useMutation({
    async mutationFn(camera: CameraHandle) {
      await callDevApi(`${services.apiUrl}/dev/events/${event.id}/put-me-in`, {
        method: 'POST',
        headers: { 'Content-Type': 'image/jpeg' },
        body: await captureSelfie(camera, services),
      });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: eventKeys.all }),
  });

  if (permission !== 'granted') return <Notice message="Allow the camera first." />;
  if (addPhotos.isSuccess) {
    return (
      <Notice icon="checkmark-circle" message={`You are in ${event.name}. Search it by selfie.`} />
    );
  }
  return (
    <>
      <View style={styles.preview}>
        <services.camera.Preview
          ref={cameraRef}
          facing="front"
          onReady={() => setIsCameraReady(true)}
        />
      </View>
      <Notice
        message={`This face is drawn into new photos of ${event.name}, which stay on your dev server.`}
      />
      <ErrorNotice error={addPhotos.error} />
      <Button
        label="Use this face"
        isDisabled={!isCameraReady}
        isBusy={addPhotos.isPending}
        onPress={() => cameraRef.current && addPhotos.mutate(cameraRef.current)}
      />
    </>
  );
}

function SampleEventSection(): ReactNode {
  const { api } = useAccount();
  const [isCapturing, setIsCapturing] = useState(false);
  const event = useQuery({
    queryKey: ['dev', 'sample-event'],
    queryFn: () => readData(api.GET('/events', { params: { query: { q: SAMPLE_EVENT_NAME } } })),
  }).data?.items[0];
  if (!event) return null;

  return (
    <Section title={event.name} variant="overline">
      {isCapturing ? (
        <FaceCapture event={event} />
      ) : (
        <Button
          label="Put me in this race"
          icon="happy-outline"
          variant="tinted"
          onPress={() => setIsCapturing(true)}
        />
      )}
    </Section>
  );
}

/** Has the dev server draw the camera's face into race photos, for selfie search to find. */
export function PutMeInRace(): ReactNode {
  return (
    <AccountProvider>
      <SampleEventSection />
    </AccountProvider>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    width: 150,
    height: 200,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
