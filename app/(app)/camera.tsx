import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { PresetCamera } from '@/components/camera/PresetCamera';
import { openArtEditor } from '@/lib/art/backgrounds';
import { navigateBack } from '@/lib/navigation/navigate-back';

export default function CameraScreen(): ReactNode {
  return (
    <>
      {/* On iOS, dragging the slider must not swipe back and lose the shot. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PresetCamera onUseAsBackground={openArtEditor} onClose={navigateBack} />
    </>
  );
}
