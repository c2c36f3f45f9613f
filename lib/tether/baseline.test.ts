import { openAccountDatabase } from '@/lib/database/database';
import { createMemorySqlite } from '@/test/support/sqlite';
import { openBaseline } from './baseline';

let database;

function connectCamera(eventId, clockTime) {
  jest.advanceTimersByTime(1000);
  return openBaseline(database, {
    eventId,
    cameraId: 'camera',
    clockTime: `20261004T${clockTime}`,
  });
}

function createFrame(captureTime) {
  return { filename: 'IMG_0001.JPG', sizeBytes: 1, captureTime: `20261004T${captureTime}` };
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  database = await openAccountDatabase(createMemorySqlite(), 'user');
});

it('holds back the rest of an interrupted first scan when the camera’s clock is ahead', async () => {
  await (await connectCamera('event', '080000')).classifyFrame(createFrame('150000'), false);

  const baseline = await connectCamera('event', '080100');

  expect(await baseline.classifyFrame(createFrame('140000'), false)).toBe('existing');
});

it('treats a repeated filename as a new frame', async () => {
  const baseline = await connectCamera('event', '080000');
  await baseline.markCopied(database, createFrame('081000'), true);

  expect(await baseline.classifyFrame(createFrame('120000'), true)).toBe('new');
});

it('does not catch up on frames shot for another event', async () => {
  await connectCamera('event', '080000');
  await connectCamera('other-event', '090000');

  const baseline = await connectCamera('event', '100000');

  expect(await baseline.classifyFrame(createFrame('093000'), false)).toBe('existing');
});
