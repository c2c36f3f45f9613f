import FaceDetection from '@react-native-ml-kit/face-detection';
import type { FaceDetector } from '../camera';

export const deviceFaceDetector: FaceDetector = {
  async detectFaceWidths(uri) {
    const faces = await FaceDetection.detect(uri, { performanceMode: 'accurate' });
    return faces.map((face) => face.frame.width);
  },
};
