import { range } from 'es-toolkit';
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
  const { similarFaces } = await createIndex([[0, 0.6]]).findSimilarFaces(
    createEmbedding('runner'),
  );

  expect(similarFaces[0].similarity).toBeCloseTo(0.6);
});

it('ranks the faces of all chunks together', async () => {
  const index = createIndex([
    [CHUNK_FACE_COUNT - 1, 0.6],
    [CHUNK_FACE_COUNT, 0.9],
  ]);

  const { similarFaces } = await index.findSimilarFaces(createEmbedding('runner'));

  expect(similarFaces.map(({ faceIndex }) => faceIndex)).toEqual([
    CHUNK_FACE_COUNT,
    CHUNK_FACE_COUNT - 1,
  ]);
});

it('finds the same faces with the shortlist of an earlier search as without it', async () => {
  const index = createIndex(
    range(10).map((chunkIndex) => [chunkIndex * (CHUNK_FACE_COUNT + 500), 0.8]),
  );
  const { shortlist } = await index.findSimilarFaces(createEmbedding('runner'));
  const query = createSimilarFace('runner', 0.8).embedding;

  const { similarFaces } = await index.findSimilarFaces(query, shortlist);

  const expectedFaces = (await index.findSimilarFaces(query)).similarFaces;
  expect(expectedFaces).toHaveLength(10);
  expect(similarFaces).toEqual(
    expectedFaces.map((face) => ({ ...face, similarity: expect.closeTo(face.similarity) })),
  );
});
