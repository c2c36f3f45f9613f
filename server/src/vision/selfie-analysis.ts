import { compact, maxBy, sumBy } from 'es-toolkit';
import { detectFacesInWindow, getEnclosingWindowSize } from './face-detection.js';
import { alignFace, embedFace, measureLandmarkDrift } from './face-embedding.js';
import { getImageBox, scaleBox, type Box, type Size } from './geometry.js';
import { buildPyramid, type ImagePyramid } from './image-pyramid.js';
import type { FaceModels } from './models.js';
import type { RgbImage, SelfieAnalysis } from './types.js';
import { averageVectors } from './vectors.js';

/** The faces of a selfie as seen at one of its four rotations. */
interface SelfieView {
  subject: Box;
  otherFaces: Box[];
  uprightScore: number;
}

/** The detector misses a face that fills its whole input. */
const WINDOW_SCALE = 1.4;
/** The landmark drift that a tenfold drop in the detector's doubt makes up for. */
const DRIFT_PER_CERTAINTY_DECADE = 0.05;
/** Nearly every selfie arrives upright, so that rotation wins a close call. */
const UNROTATED_BONUS = 0.05;
/** A face under half the height of the subject's is over twice as far from the camera. */
const BACKGROUND_HEIGHT_RATIO = 0.5;
const MAX_OTHER_PROMINENCE_RATIO = 0.5;

/** A face's area, discounted by its distance from the centre of `image`. */
function computeProminence({ center, height }: Box, image: Size): number {
  const eccentricity = Math.hypot(center.x / image.width - 0.5, center.y / image.height - 0.5);
  return (height * (1 - eccentricity)) ** 2;
}

/** Whether the selfie is clearly of `subject`, and `otherFaces` are bystanders. */
export function isSoleSubject(subject: Box, otherFaces: Box[], image: Size): boolean {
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
): Promise<SelfieView | null> {
  const [image] = pyramid;
  const size = quarterTurnCount % 2 === 0 ? image : { width: image.height, height: image.width };
  const window = {
    ...getImageBox(image),
    ...getEnclosingWindowSize(size),
    angleRad: (quarterTurnCount * Math.PI) / 2,
  };
  const faces = await detectFacesInWindow(models, pyramid, scaleBox(window, WINDOW_SCALE));
  const subject = maxBy(faces, ({ box }) => computeProminence(box, image));
  if (!subject) return null;

  // The detector also scores sideways faces near 1, so its score alone cannot find the rotation.
  const certaintyDecades = -Math.log10(Math.max(1 - subject.score, 1e-5));
  const drift = await measureLandmarkDrift(models, pyramid, subject.box);
  const bonus = quarterTurnCount === 0 ? UNROTATED_BONUS : 0;
  return {
    subject: subject.box,
    otherFaces: faces.filter((face) => face !== subject).map(({ box }) => box),
    uprightScore: certaintyDecades * DRIFT_PER_CERTAINTY_DECADE - drift + bonus,
  };
}

export async function analyzeSelfie(models: FaceModels, image: RgbImage): Promise<SelfieAnalysis> {
  const pyramid = await buildPyramid(image);
  const views = await Promise.all([0, 1, 2, 3].map((count) => detectView(models, pyramid, count)));
  const view = maxBy(compact(views), ({ uprightScore }) => uprightScore);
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
