import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import polylineCodec from '@googlemaps/polyline-codec';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { postImages } from '../src/db/schema/posts.js';
import { deleteUnattachedImagesJob } from '../src/features/posts/images.js';
import {
  createComment,
  createPost,
  listIds,
  listItems,
  putPost,
  uploadPostImage,
} from './support/community.js';
import { createRunner } from './support/factories.js';
import { createSolidImage } from './support/images.js';
import { createRun } from './support/runs.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function createPostFixture(fields) {
  const author = await createRunner(server);
  return { author, reader: await createRunner(server), post: await createPost(author, fields) };
}

async function getPost(reader, post) {
  return (await reader.api.get(`/posts/${post.id}`).expect(200)).body;
}

function listImageFiles(author) {
  return readdir(server.context.mediaStore.getPath(`users/${author.id}/posts`));
}

describe('posts', () => {
  it.each([
    '🏃🏽‍♀️ 10k',
    'ركضت اليوم',
    '<b>bold</b> &amp; **not**',
    "100% _ \\ '; --",
    '😀'.repeat(2000),
  ])('keeps text %# unchanged', async (text) => {
    const { reader, post } = await createPostFixture({ text });

    expect((await getPost(reader, post)).text).toBe(text);
  });

  it.each([
    ['no content', { text: ' \n' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['seven images', { imageIds: Array.from({ length: 7 }, () => randomUUID()) }],
  ])('rejects a post with %s', async (_name, fields) => {
    const response = await putPost(await createRunner(server), fields);

    expect(response.body.code).toBe('invalid_request');
  });

  it('keeps one post, with the later text, when a request is repeated', async () => {
    const { author, post } = await createPostFixture();

    await putPost(author, { text: 'Second try' }, post.id).expect(200);

    expect(await listItems(author, '/feed')).toMatchObject([{ text: 'Second try' }]);
  });

  it('refuses to overwrite or delete another user’s post', async () => {
    const { reader, post } = await createPostFixture();

    await putPost(reader, { text: 'Mine now' }, post.id).expect(403);
    await reader.api.delete(`/posts/${post.id}`).expect(403);

    expect((await getPost(reader, post)).text).toBe(post.text);
  });
});

describe('post images', () => {
  it('serves an upright image without metadata', async () => {
    const author = await createRunner(server);
    const upload = createSolidImage()
      .withExif({ IFD3: { GPSLatitude: '38/1 42/1 0/1' } })
      .withMetadata({ orientation: 6 });

    const image = await uploadPostImage(author, upload);

    const { width, height, exif } = await sharp((await server.api.get(image.url)).body).metadata();
    expect({ width, height, exif }).toEqual({ width: 480, height: 640, exif: undefined });
  });

  it('lists images in the order of imageIds', async () => {
    const author = await createRunner(server);
    const imageIds = [
      (await uploadPostImage(author)).id,
      (await uploadPostImage(author)).id,
    ].reverse();

    const post = await createPost(author, { text: '', imageIds });

    expect(post.images.map(({ id }) => id)).toEqual(imageIds);
  });

  it('refuses another user’s upload', async () => {
    const image = await uploadPostImage(await createRunner(server));

    const response = await putPost(await createRunner(server), { imageIds: [image.id] });

    expect(response.body.code).toBe('post_image_not_found');
  });

  it('deletes the files with the post', async () => {
    const author = await createRunner(server);
    const post = await createPost(author, { imageIds: [(await uploadPostImage(author)).id] });

    await author.api.delete(`/posts/${post.id}`).expect(204);
    await server.runDueJobs();

    expect(await listImageFiles(author)).toEqual([]);
  });

  it('deletes only the old uploads that never reached a post', async () => {
    const author = await createRunner(server);
    await uploadPostImage(author);
    const postedImage = await uploadPostImage(author);
    await createPost(author, { imageIds: [postedImage.id] });
    await server.database
      .update(postImages)
      .set({ createdAt: new Date(0) })
      .where(eq(postImages.ownerId, author.id));

    await deleteUnattachedImagesJob.runJob(server.context);
    await server.runDueJobs();

    expect(await listImageFiles(author)).toEqual([`${postedImage.id}.jpg`]);
  });
});

describe('a linked run', () => {
  it('shows only its stats and a trimmed route', async () => {
    const author = await createRunner(server);
    const polylines = [
      polylineCodec.encode([
        [38.7, -9.1],
        [38.72, -9.1],
      ]),
    ];
    const post = await createPost(author, {
      runId: await createRun(author, { polylines, notes: 'Private' }),
    });

    const { run } = await getPost(await createRunner(server), post);

    expect(run).toEqual({
      id: expect.any(String),
      title: 'Morning run',
      localDate: '2026-03-09',
      distanceM: 1200,
      durationS: 360,
      elevGainM: 12.5,
      polylines: [expect.any(String)],
    });
    const [[firstLat], [lastLat]] = polylineCodec.decode(run.polylines[0]);
    expect(firstLat).toBeGreaterThan(38.7027);
    expect(lastLat).toBeLessThan(38.7173);
  });

  it('must be the author’s own', async () => {
    const runId = await createRun(await createRunner(server));

    const response = await putPost(await createRunner(server), { runId });

    expect(response.body.code).toBe('post_run_not_found');
  });

  it('leaves its posts when it is deleted', async () => {
    const author = await createRunner(server);
    const post = await createPost(author, { runId: await createRun(author) });

    await author.api.delete(`/runs/${post.run.id}`).expect(204);

    expect(await getPost(author, post)).toMatchObject({ text: post.text, run: null });
  });
});

describe('likes', () => {
  it('counts a repeated like once', async () => {
    const { reader, post } = await createPostFixture();

    await reader.api.put(`/posts/${post.id}/like`).expect(204);
    await reader.api.put(`/posts/${post.id}/like`).expect(204);

    expect(await getPost(reader, post)).toMatchObject({ likeCount: 1, isLiked: true });
  });

  it('removes only the caller’s like', async () => {
    const { author, reader, post } = await createPostFixture();
    await author.api.put(`/posts/${post.id}/like`);
    await reader.api.put(`/posts/${post.id}/like`);

    await reader.api.delete(`/posts/${post.id}/like`).expect(204);

    expect(await getPost(reader, post)).toMatchObject({ likeCount: 1, isLiked: false });
  });
});

describe('comments', () => {
  it('rejects 501 characters', async () => {
    const { reader, post } = await createPostFixture();

    const response = await reader.api
      .put(`/comments/${randomUUID()}`)
      .send({ postId: post.id, text: 'a'.repeat(501) });

    expect(response.body.code).toBe('invalid_request');
  });

  it('counts and notifies a repeated request once', async () => {
    const { author, reader, post } = await createPostFixture();
    const commentId = await createComment(reader, post);

    await reader.api
      .put(`/comments/${commentId}`)
      .send({ postId: post.id, text: 'Well run' })
      .expect(204);

    expect((await getPost(author, post)).commentCount).toBe(1);
    expect(await listItems(author, '/notifications')).toMatchObject([
      { type: 'comment', body: 'Well run', path: `/posts/${post.id}` },
    ]);
  });

  it('does not notify an author of their own comment', async () => {
    const { author, post } = await createPostFixture();

    await createComment(author, post);

    expect(await listItems(author, '/notifications')).toEqual([]);
  });

  it.each(['author', 'reader'])(
    'lets the %s delete the reader’s comment and its notification',
    async (role) => {
      const fixture = await createPostFixture();
      const commentId = await createComment(fixture.reader, fixture.post);

      await fixture[role].api.delete(`/comments/${commentId}`).expect(204);

      expect(await listIds(fixture.author, `/posts/${fixture.post.id}/comments`)).toEqual([]);
      expect(await listIds(fixture.author, '/notifications')).toEqual([]);
    },
  );

  it('refuses deletion by anyone else', async () => {
    const { author, reader, post } = await createPostFixture();
    const commentId = await createComment(author, post);

    const response = await reader.api.delete(`/comments/${commentId}`);

    expect(response.status).toBe(403);
  });
});
