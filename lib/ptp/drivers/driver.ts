import type { ObjectInfo } from '../datasets';

/** A file, on the card or in the camera's memory. */
export interface CameraObject {
  handle: number;
  /** Present if the camera's event described the object. */
  info?: ObjectInfo;
  /** The object occupies the camera's memory until it has been read, whatever its format. */
  isBuffered?: boolean;
  /** The camera has not confirmed that it also wrote the object to its card. */
  isOnlyCopy?: boolean;
}

export type ChunkHandler = (bytes: Uint8Array) => Promise<void>;

export interface CameraDriver {
  /** The interval between listings of the card, or null if the camera cannot list it. */
  listingIntervalMs: number | null;
  /** Returns the objects that the camera has announced since the last call. */
  pollObjects(): Promise<CameraObject[]>;
  /** Passes the object's bytes to `handleChunk`, in order. */
  readObject(object: CameraObject, sizeBytes: number, handleChunk: ChunkHandler): Promise<void>;
  getBatteryPercent(): Promise<number | null>;
  /** Returns the camera's clock in the format of `ObjectInfo.captureTime`. */
  getClockTime(): Promise<string | null>;
}
