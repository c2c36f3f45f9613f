import { Image } from 'expo-image';
import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/contexts/RuntimeContext';
import type { CameraPreviewProps, CameraService, FaceDetector } from '@/lib/services/camera';
import { deviceCamera } from '@/lib/services/device/DeviceCamera';
import { getDevControls, useDevControls } from '../controls';

function StillPreview({ ref, uri, onReady }: CameraPreviewProps & { uri: string }): ReactNode {
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const blob = await (await fetch(uri)).blob();
      const { width, height } = await createImageBitmap(blob);
      return { uri: URL.createObjectURL(blob), width, height };
    },
  }));
  return <Image source={uri} onLoad={onReady} style={StyleSheet.absoluteFill} />;
}

/** Shows the webcam, a picked file or a drawn portrait, as the dev panel selects. */
function BrowserCameraPreview(props: CameraPreviewProps): ReactNode {
  const { apiUrl } = useServices();
  const source = useDevControls((controls) => controls.cameraSource);
  if (source === 'webcam') return <deviceCamera.Preview {...props} />;
  const uri = URL.canParse(source) ? source : `${apiUrl}/dev/portraits/${source}.jpg`;
  return <StillPreview {...props} uri={uri} />;
}

export const browserCamera: CameraService = {
  hasPermission: async () => !getDevControls().isCameraDenied,
  requestPermission: async () => !getDevControls().isCameraDenied,
  Preview: BrowserCameraPreview,
};

/** A browser has no face detector. This reports one face and leaves the count to the server. */
export const browserFaceDetector: FaceDetector = { detectFaceWidths: async () => [400] };
