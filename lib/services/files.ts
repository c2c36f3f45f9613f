import type { View } from 'react-native';

export interface ImageSize {
  width: number;
  height: number;
}

export interface LocalImage extends ImageSize {
  uri: string;
}

export interface PickedPhoto extends LocalImage {
  filename: string;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface FileService {
  getSizeBytes(uri: string): Promise<number>;
  /** Reads `range`, or the whole file. */
  readBytes(uri: string, range?: ByteRange): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns the URI of a temporary file named `filename`. Progress runs from 0 to 1. */
  downloadFile(
    url: string,
    filename: string,
    onProgress?: (fraction: number) => void,
  ): Promise<string>;
  /** Returns the URI of a temporary copy named `filename`. */
  copyFile(uri: string, filename: string): Promise<string>;
  /** Does nothing if the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /**
   * Moves a temporary file to storage that the system never clears, under the file name `key`.
   * A key contains its account's user id, by which deleting the account finds the file.
   */
  storeFile(temporaryUri: string, key: string): Promise<void>;
  /** Creates the stored file `key` if it is missing. */
  appendBytes(key: string, bytes: Uint8Array): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Persist keys, never URIs: on iOS the app's directory moves with each update. */
  getStoredFileUri(key: string): Promise<string>;
  listStoredKeys(): Promise<string[]>;
  /** Deletes the cached copies of the images that screens have shown. */
  clearImageCache(): Promise<void>;
}

export interface PhotoLibrary {
  /** Opens the system picker and returns temporary copies; none if the user cancels. */
  pickPhotos(options: { maxCount: number }): Promise<PickedPhoto[]>;
}

/** Adds to the phone's photos, without access to those already there. */
export interface Gallery {
  requestPermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}

export interface ImageService {
  /**
   * Writes an upright, temporary JPEG copy without metadata, `longSidePx` long, and returns its URI.
   * Returns null if the image is no longer than that.
   */
  reduceImage(uri: string, longSidePx: number): Promise<string | null>;
  /** Writes `view` as a temporary JPEG of exactly `size` pixels, without metadata, and returns its URI. */
  captureView(view: View, size: ImageSize): Promise<string>;
}
