import { expect, it } from 'vitest';
import { CHUNK_FACE_COUNT, EmbeddingIndex } from '../src/features/search/embedding-index.js';
import { quantizeVector } from '../src/vision/vectors.js';
import { createEmbedding, createSimilarFace } from './support/fake-vision.js';

function createIndex(cosinesByFaceIndex) {
  const index = new EmbeddingIndex();
  for (const [faceIndex, cosine] of cosinesByFaceIndex) {
    index.setEmbedding(faceIndex, quantizeVector(createSimilarFace('runner', cosine).embedding));
  }
  return index;
}

it('keeps a cosine to two decimals in int8', async () => {
  const [match] = await createIndex([[0, 0.6]]).findSimilarFaces(createEmbedding('runner'));

  expect(match.similarity).toBeCloseTo(0.6);
});

it('ranks the faces of all chunks together', async () => {
  const index = createIndex([
    [CHUNK_FACE_COUNT - 1, 0.6],
    [CHUNK_FACE_COUNT, 0.9],
  ]);

  const matches = await index.findSimilarFaces(createEmbedding('runner'));

  expect(matches.map(({ faceIndex }) => faceIndex)).toEqual([
    CHUNK_FACE_COUNT,
    CHUNK_FACE_COUNT - 1,
  ]);
});
