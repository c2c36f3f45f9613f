export interface FaceThresholds {
  /** A face this similar is taken for the same person. */
  match: number;
  /** Only a face this similar may bring in further photos. */
  strong: number;
}

const BASE_THRESHOLD = 0.45;
const BASE_FACE_COUNT = 2000;
/** Strangers become ten times rarer with each step of this size in similarity. */
const THRESHOLD_STEP_PER_DECADE = 0.055;
const STRONG_MARGIN = 0.08;

/** The thresholds rise with `faceCount` so that the strangers per search do not. */
export function getFaceThresholds(faceCount: number): FaceThresholds {
  const decadeCount = Math.log10(Math.max(1, faceCount / BASE_FACE_COUNT));
  const match = BASE_THRESHOLD + THRESHOLD_STEP_PER_DECADE * decadeCount;
  return { match, strong: match + STRONG_MARGIN };
}

/** Whether `face` clearly wears another bib than `bib`. A partly covered 3594 reads as 359 or 594. */
export function wearsOtherBib(face: { bib: string | null }, bib: string): boolean {
  return face.bib !== null && !bib.startsWith(face.bib) && !bib.endsWith(face.bib);
}
