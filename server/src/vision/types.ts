/** The longest side of the copy that is analysed. At this size a 24 MP JPEG decodes at half scale. */
export const ANALYSIS_LONG_SIDE_PX = 2000;

export const EMBEDDING_DIMENSIONS = 512;

/** Upright sRGB pixels, three interleaved bytes each. */
export interface RgbImage {
  data: Buffer;
  width: number;
  height: number;
}

export interface AnalyzedFace {
  /** A unit vector of `EMBEDDING_DIMENSIONS` components. */
  embedding: Float32Array;
  /** The bib that was read on this person's torso. It is also in `PhotoAnalysis.bibs`. */
  bib: string | null;
}

export interface PhotoAnalysis {
  /** Distinct numbers of 1 to 6 digits, without leading zeros. */
  bibs: string[];
  faces: AnalyzedFace[];
}

export type SelfieAnalysis =
  | { outcome: 'one_face'; embedding: Float32Array }
  | { outcome: 'no_face' }
  | { outcome: 'multiple_faces' };

/** Reads bibs and embeds faces. An implementation keeps neither an image nor a result. */
export interface Vision {
  /** Embeddings are comparable only if they have the same model id. */
  faceModelId: string;
  analyzePhoto(image: RgbImage): Promise<PhotoAnalysis>;
  analyzeSelfie(image: RgbImage): Promise<SelfieAnalysis>;
  close(): Promise<void>;
}

/** The inference queue is full. The same call can succeed later. */
export class VisionOverloadError extends Error {
  override name = 'VisionOverloadError';
}
