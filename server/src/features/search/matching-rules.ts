export interface FaceThresholds {
  /** A face this similar is taken for the same person. */
  match: number;
  /** Only a face this similar may bring in further photos. */
  strong: number;
}

const BASE_THRESHOLD = 0.45;
const BASE_FACE_COUNT = 2000;
/** Strangers become about seven times rarer with each step of this size in similarity. */
const THRESHOLD_STEP_PER_DECADE = 0.045;
const STRONG_MARGIN = 0.08;

/** For a typical face, the nearest 1.5% of strangers are above a cosine of 0.23. */
const NEAR_STRANGER_SHARE = 0.015;
const TYPICAL_NEAR_STRANGER_COSINE = 0.23;
/** With this many strangers, the measured bias counts by half. */
const HALF_WEIGHT_STRANGER_COUNT = 50;

/**
 * How much more than a typical face the query resembles the strangers of its event, as a face in
 * sunglasses does in a race full of them. `neighborCosines` are its highest among `faceCount`.
 */
export function computeCrowdBias(neighborCosines: number[], faceCount: number): number {
  const strangerCosines = new Float32Array(
    neighborCosines.filter((cosine) => cosine < BASE_THRESHOLD),
  )
    .sort()
    .reverse();
  const strangerCount = faceCount - (neighborCosines.length - strangerCosines.length);
  const nearCosine = strangerCosines[Math.floor(strangerCount * NEAR_STRANGER_SHARE)];
  if (nearCosine === undefined) return 0;
  const weight = strangerCount / (strangerCount + HALF_WEIGHT_STRANGER_COUNT);
  return (nearCosine - TYPICAL_NEAR_STRANGER_COSINE) * weight;
}

/** The thresholds rise with `faceCount` to keep strangers under one per search. */
export function getFaceThresholds(faceCount: number): FaceThresholds {
  const decadeCount = Math.log10(Math.max(1, faceCount / BASE_FACE_COUNT));
  const match = BASE_THRESHOLD + THRESHOLD_STEP_PER_DECADE * decadeCount;
  return { match, strong: match + STRONG_MARGIN };
}

/** Whether `face` clearly wears another bib than `bib`. A partly covered 3594 reads as 359 or 594. */
export function wearsOtherBib(face: { bib: string | null }, bib: string): boolean {
  return face.bib !== null && !bib.startsWith(face.bib) && !bib.endsWith(face.bib);
}
