import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { without } from 'es-toolkit';
import { DateTime } from 'luxon';
import { comments, posts } from '../../src/db/schema/posts.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { createClub, joinClub } from '../../src/features/clubs/service.js';
import { saveComment } from '../../src/features/comments/service.js';
import { followPerson } from '../../src/features/people/service.js';
import { uploadPostImage } from '../../src/features/posts/images.js';
import { likePost, savePost } from '../../src/features/posts/service.js';
import { saveRun } from '../../src/features/runs/service.js';
import { setAvatar } from '../../src/features/users/avatars.js';
import type { DevContext } from '../dev-context.js';
import { renderScene } from '../scenes/scene.js';
import { findOrCreateTestUser, TEST_ACCOUNTS } from '../test-accounts.js';
import {
  SAMPLE_CLUBS,
  SAMPLE_PEOPLE,
  SAMPLE_POSTS,
  type SamplePersonKey,
  type SamplePost,
} from './sample-community.js';
import { buildSampleRun } from './sample-runs.js';

const PERSON_KEYS = Object.keys(SAMPLE_PEOPLE) as SamplePersonKey[];

/** The test runners follow these people and join these clubs. The rest are there to be found. */
const FOLLOWED_KEYS: SamplePersonKey[] = ['marathon', 'trail', 'night'];
const JOINED_CLUB_KEYS = ['harriers', 'trails'];

function getSampleUser(context: DevContext, key: SamplePersonKey): Promise<UserRow> {
  return findOrCreateTestUser(context, {
    email: `sample-${key}@splitframe.test`,
    displayName: SAMPLE_PEOPLE[key].displayName,
    roles: ['runner'],
  });
}

async function seedPerson(
  context: DevContext,
  key: SamplePersonKey,
  testRunners: UserRow[],
): Promise<void> {
  const user = await getSampleUser(context, key);
  const { portrait } = SAMPLE_PEOPLE[key];
  if (portrait) await setAvatar(context, user, await renderScene(portrait, key));
  for (const otherKey of without(PERSON_KEYS, key)) {
    await followPerson(context, await getSampleUser(context, otherKey), user.id);
  }
  for (const runner of testRunners) {
    await followPerson(context, user, runner.id);
    if (FOLLOWED_KEYS.includes(key)) await followPerson(context, runner, user.id);
  }
}

/** Returns each club's id by its key. */
async function seedClubs(
  context: DevContext,
  testRunners: UserRow[],
): Promise<Map<string, string>> {
  const clubIds = new Map<string, string>();
  for (const [clubKey, { memberKeys, ...fields }] of Object.entries(SAMPLE_CLUBS)) {
    const members = await Promise.all(memberKeys.map((key) => getSampleUser(context, key)));
    if (JOINED_CLUB_KEYS.includes(clubKey)) members.push(...testRunners);
    const club = await createClub(context, members[0]!, fields);
    for (const member of members) await joinClub(context, member, club.id);
    clubIds.set(clubKey, club.id);
  }
  return clubIds;
}

async function seedPost(
  context: DevContext,
  sample: SamplePost,
  clubId: string | null,
): Promise<void> {
  const { authorKey, text, run, scenes = [] } = sample;
  const author = await getSampleUser(context, authorKey);
  const postedAt = DateTime.utc().minus({ hours: sample.hoursAgo });
  const [postId, runId] = [randomUUID(), randomUUID()];
  if (run) await saveRun(context, author, runId, buildSampleRun(run, postedAt));
  const images = await Promise.all(
    scenes.map(async (scene) => uploadPostImage(context, author, await renderScene(scene, text))),
  );
  await savePost(context, author, postId, {
    text,
    clubId,
    runId: run ? runId : null,
    imageIds: images.map(({ id }) => id),
  });
  await context.database
    .update(posts)
    .set({ createdAt: postedAt.toJSDate() })
    .where(eq(posts.id, postId));

  for (const key of without(PERSON_KEYS, authorKey).slice(0, sample.likeCount)) {
    await likePost(context, await getSampleUser(context, key), postId);
  }
  for (const [index, [key, commentText]] of (sample.comments ?? []).entries()) {
    const commentId = randomUUID();
    const createdAt = postedAt.plus({ minutes: 12 * (index + 1) }).toJSDate();
    await saveComment(context, await getSampleUser(context, key), commentId, {
      postId,
      text: commentText,
    });
    await context.database.update(comments).set({ createdAt }).where(eq(comments.id, commentId));
  }
}

export async function seedCommunity(context: DevContext): Promise<void> {
  const testRunners = [
    await findOrCreateTestUser(context, TEST_ACCOUNTS.runner),
    await findOrCreateTestUser(context, TEST_ACCOUNTS.proRunner),
  ];
  await Promise.all(PERSON_KEYS.map((key) => seedPerson(context, key, testRunners)));
  const clubIds = await seedClubs(context, testRunners);
  await Promise.all(
    SAMPLE_POSTS.map((sample) =>
      seedPost(context, sample, (sample.clubKey && clubIds.get(sample.clubKey)) ?? null),
    ),
  );
}
