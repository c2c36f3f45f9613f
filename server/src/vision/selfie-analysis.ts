import { compact, maxBy, sumBy } from 'es-toolkit';
import { detectFacesInWindow, getEnclosingWindowSize } from './face-detection.js';
import { alignFace, embedFace, measureLandmarkDrift } from './face-embedding.js';
import { getImageBox, scaleBox, type Box, type Size } from './geometry.js';
import { buildPyramid, type ImagePyramid } from './image-pyramid.js';
import type { FaceModels } from './models.js';
import type { RgbImage, SelfieAnalysis } from './types.js';
import { averageVectors } from './vectors.js';

/** The faces of a selfie as seen at one rotation and scale. */
interface SelfieView {
  subject: Box;
  otherFaces: Box[];
  /** How surely `subject` is an upright face. Positive. */
  evidence: number;
}

/** The detector's window in image sizes: the second finds a face that fills the image. */
const WINDOW_SCALES = [1.2, 2.8];
/** The landmark drift allowed for any face, and per tenfold drop in the detector's doubt. */
const BASE_DRIFT_ALLOWANCE = 0.3;
const DRIFT_ALLOWANCE_PER_DECADE = 0.1;
/** Most upright portraits reach this over both windows, and hardly any other rotation does. */
const CONCLUSIVE_EVIDENCE = 1.2;
/** A face under half the height of the subject's is over twice as far from the camera. */
const BACKGROUND_HEIGHT_RATIO = 0.5;
const MAX_OTHER_PROMINENCE_RATIO = 0.5;

/** A face's area, discounted by its distance from the centre of `image`. */
function computeProminence({ center, height }: Box, image: Size): number {
  const eccentricity = Math.hypot(center.x / image.width - 0.5, center.y / image.height - 0.5);
  return (height * (1 - eccentricity)) ** 2;
}

/** Whether the selfie is clearly of `subject`, and `otherFaces` are bystanders. */
function isSoleSubject(subject: Box, otherFaces: Box[], image: Size): boolean {
  const nearFaces = otherFaces.filter(
    ({ height }) => height >= subject.height * BACKGROUND_HEIGHT_RATIO,
  );
  const otherProminence = sumBy(nearFaces, (face) => computeProminence(face, image));
  return otherProminence < computeProminence(subject, image) * MAX_OTHER_PROMINENCE_RATIO;
}

async function detectView(
  models: FaceModels,
  pyramid: ImagePyramid,
  quarterTurnCount: number,
  windowScale: number,
): Promise<SelfieView | null> {
  const [image] = pyramid;
  const size = quarterTurnCount % 2 === 0 ? image : { width: image.height, height: image.width };
  const window = {
    ...getImageBox(image),
    ...getEnclosingWindowSize(size),
    angleRad: (quarterTurnCount * Math.PI) / 2,
  };
  const faces = await detectFacesInWindow(models, pyramid, scaleBox(window, windowScale));
  const subject = maxBy(faces, ({ box }) => computeProminence(box, image));
  if (!subject) return null;

  // The detector also scores sideways faces near 1, so its score alone cannot find the rotation.
  const certaintyDecades = -Math.log10(Math.max(1 - subject.score, 1e-5));
  const drift = await measureLandmarkDrift(models, pyramid, subject.box);
  const evidence = BASE_DRIFT_ALLOWANCE + certaintyDecades * DRIFT_ALLOWANCE_PER_DECADE - drift;
  const otherFaces = faces.filter((face) => face !== subject).map(({ box }) => box);
  return evidence > 0 ? { subject: subject.box, otherFaces, evidence } : null;
}

/** Returns the closest view at the rotation with the most evidence of an upright face. */
async function findUprightView(
  models: FaceModels,
  pyramid: ImagePyramid,
): Promise<SelfieView | undefined> {
  const sumEvidence = (views: SelfieView[]): number => sumBy(views, ({ evidence }) => evidence);
  const rotations: SelfieView[][] = [];
  for (const quarterTurnCount of [0, 1, 2, 3]) {
    const detections = WINDOW_SCALES.map((scale) =>
      detectView(models, pyramid, quarterTurnCount, scale),
    );
    const views = compact(await Promise.all(detections));
    if (sumEvidence(views) >= CONCLUSIVE_EVIDENCE) return views[0];
    rotations.push(views);
  }
  return maxBy(rotations, sumEvidence)?.[0];
}

export async function analyzeSelfie(models: FaceModels, image: RgbImage): Promise<SelfieAnalysis> {
  const pyramid = await buildPyramid(image);
  const view = await findUprightView(models, pyramid);
  if (!view) return { outcome: 'no_face' };
  if (!isSoleSubject(view.subject, view.otherFaces, image)) return { outcome: 'multiple_faces' };

  // Front cameras mirror or do not, so the embedding is the mean of both.
  const face = await alignFace(models, pyramid, view.subject);
  const embedding = averageVectors([
    await embedFace(models, pyramid, face),
    await embedFace(models, pyramid, { ...face, width: -face.width }),
  ]);
  return { outcome: 'one_face', embedding };
}
