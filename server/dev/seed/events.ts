import { and, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../src/context.js';
import { events } from '../../src/db/schema/events.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { setEventCover } from '../../src/features/events/covers.js';
import { createEvent, updateEvent } from '../../src/features/events/service.js';
import { renderScene } from '../scenes/scene.js';
import { findOrCreateTestUser, TEST_ACCOUNTS } from '../test-accounts.js';
import { waitUntilProcessed, type ApiSession } from '../upload-client.js';
import { SAMPLE_EVENTS, type SampleEvent } from './sample-events.js';
import { createApiSession, uploadScenes } from './uploads.js';

/** Returns the ids of the uploaded photos. After an interruption it continues the same event. */
async function seedEvent(
  context: AppContext,
  owner: UserRow,
  session: ApiSession,
  sample: SampleEvent,
): Promise<string[]> {
  const { fields } = sample;
  const [existingEvent] = await context.database
    .select()
    .from(events)
    .where(and(eq(events.ownerId, owner.id), eq(events.name, fields.name)));
  if (existingEvent?.status === 'closed') return [];

  const date = DateTime.now().plus({ days: sample.daysFromToday }).toISODate();
  const event =
    existingEvent ?? (await createEvent(context, owner, { ...fields, date, status: 'open' }));
  const photoIds = await uploadScenes(session, event, sample.photos, sample.startHour);
  await setEventCover(context, owner, event.id, await renderScene(sample.cover, fields.name));
  await updateEvent(context, owner, event.id, { status: fields.status });
  return photoIds;
}

export async function seedEvents(context: AppContext): Promise<void> {
  const owner = await findOrCreateTestUser(context, TEST_ACCOUNTS.photographer);
  const session = await createApiSession(context, owner);
  const photoIds: string[] = [];
  for (const sample of SAMPLE_EVENTS)
    photoIds.push(...(await seedEvent(context, owner, session, sample)));
  await waitUntilProcessed(session, photoIds);
}
