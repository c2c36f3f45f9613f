import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, CameraService } from '../camera';

function DeviceCameraPreview({
  ref,
  facing,
  flash = 'off',
  onReady,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted camera');
      const { uri, width, height } = await cameraRef.current.takePictureAsync({ quality: 0.92 });
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      // A front camera has no lamp, so the screen lights the face.
      flash={facing === 'front' && flash === 'on' ? 'screen' : flash}
      onCameraReady={onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: DeviceCameraPreview,
};
