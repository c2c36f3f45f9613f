import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SelfieCamera } from '@/components/photos/SelfieCamera';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { PermissionDenied } from '@/components/ui/PermissionDenied';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useCameraPermission } from '@/lib/camera/use-camera-permission';

export default function SelfieScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const permission = useCameraPermission();
  return (
    <ThemeContext value="dark">
      {permission === 'granted' ? (
        <Screen isFullBleed>
          <SelfieCamera
            eventId={id}
            onSearched={() => router.replace(`/events/${id}/selfie-results`)}
          />
        </Screen>
      ) : (
        <Screen header={<StackHeader title="Search by selfie" />}>
          {permission === 'denied' && (
            <ScrollContent>
              <PermissionDenied
                icon="camera-outline"
                title="Camera access is off"
                message="Allow the camera in Settings to search by selfie. The selfie is discarded after the search."
              >
                <Button
                  label="Search by bib instead"
                  variant="outlined"
                  onPress={() => router.dismissTo(`/events/${id}`)}
                />
              </PermissionDenied>
            </ScrollContent>
          )}
        </Screen>
      )}
    </ThemeContext>
  );
}
