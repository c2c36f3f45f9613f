import type { ComponentType, Ref } from 'react';
import type { LocalImage } from './files';

export interface CameraHandle {
  /** Writes a temporary file, which the caller deletes. */
  takePhoto(): Promise<LocalImage>;
}

export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  flash?: FlashMode;
  onReady: () => void;
}

export interface CameraService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface FaceDetector {
  /** Returns the width in pixels of each face in the upright image at `uri`. */
  detectFaceWidths(uri: string): Promise<number[]>;
}
