import { and, desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { runArt } from '../../db/schema/run-art.js';
import { runs, type RunRow } from '../../db/schema/runs.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { signMediaUrl } from '../../media/signed-urls.js';
import { normalizeUserImage } from '../../media/user-images.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { hasTombstone } from '../runs/changes.js';
import type { Subscription } from '../subscriptions/schemas.js';
import { getSubscription } from '../subscriptions/service.js';
import { lockUser } from '../users/locks.js';
import { buildArtImageKey, deleteArtWithFiles } from './files.js';
import type { ArtTemplate, RunArtFields, RunArtList } from './schemas.js';

const IMAGE_SIZE = { width: 1080, height: 1920 };
const FREE_TEMPLATES: ArtTemplate[] = ['minimal', 'bold', 'route'];
const UPLOAD_LIMIT_PER_USER: RateLimit = {
  name: 'run-art',
  maxRequestCount: 200,
  windowS: 60 * 60,
};

async function requireOwnRun(
  executor: QueryExecutor,
  user: UserRow,
  runId: string,
): Promise<RunRow> {
  const [run] = await executor
    .select()
    .from(runs)
    .where(and(eq(runs.id, runId), eq(runs.userId, user.id)));
  if (run) return run;
  if (await hasTombstone(executor, user, runId))
    throw new ApiError('run_deleted', `Run ${runId} has been deleted`);
  throw new ApiError('not_found', `Run ${runId} does not exist`);
}

/**
 * Art made offline can arrive after the subscription has ended. `createdAt` is the client's claim,
 * so the run must also precede the expiry: a backdated `createdAt` unlocks no later run.
 */
function isCoveredByPro(subscription: Subscription | null, run: RunRow, createdAt: Date): boolean {
  if (!subscription) return false;
  if (subscription.status !== 'expired') return true;
  const expiresAt = new Date(subscription.expiresAt);
  return createdAt <= expiresAt && run.startedAt <= expiresAt;
}

/** Art never changes, so a repeated request stores nothing. */
export async function saveRunArt(
  context: AppContext,
  user: UserRow,
  artId: string,
  { runId, template, ...fields }: RunArtFields,
  upload: Buffer,
): Promise<void> {
  await enforceRateLimit(context, UPLOAD_LIMIT_PER_USER, user.id);
  const jpeg = await normalizeUserImage(upload, IMAGE_SIZE);
  const subscription = await getSubscription(context, user.id);
  const createdAt = new Date(fields.createdAt);
  const imageKey = buildArtImageKey(user.id, artId);

  await context.database.transaction(async (transaction) => {
    // Deleting a run takes the same lock, so no file is written for a run that is being deleted.
    await lockUser(transaction, user.id);
    const run = await requireOwnRun(transaction, user, runId);
    if (!FREE_TEMPLATES.includes(template) && !isCoveredByPro(subscription, run, createdAt))
      throw new ApiError('pro_required', `Template ${template} needs a subscription at createdAt`);
    const [art] = await transaction
      .insert(runArt)
      .values({ id: artId, userId: user.id, runId, template, imageKey, createdAt })
      .onConflictDoNothing()
      .returning();
    if (art) await context.mediaStore.writeFile(imageKey, jpeg);
  });
}

export async function listRunArt(
  { database, config }: AppContext,
  user: UserRow,
  runId: string,
): Promise<RunArtList> {
  const rows = await database
    .select()
    .from(runArt)
    .where(and(eq(runArt.runId, runId), eq(runArt.userId, user.id)))
    .orderBy(desc(runArt.createdAt));
  return {
    items: rows.map(({ id, template, createdAt }) => ({
      id,
      runId,
      template,
      createdAt: createdAt.toISOString(),
      imageUrl: signMediaUrl(config, `/run-art/${id}/image`),
    })),
  };
}

/** `viewer` is null for a signed URL. */
export async function getRunArtImagePath(
  { database, mediaStore }: AppContext,
  viewer: UserRow | null,
  artId: string,
): Promise<string> {
  const [art] = await database.select().from(runArt).where(eq(runArt.id, artId));
  if (!art || (viewer && viewer.id !== art.userId))
    throw new ApiError('not_found', `Art ${artId} does not exist`);
  return mediaStore.getPath(art.imageKey);
}

export function deleteRunArt(context: AppContext, user: UserRow, artId: string): Promise<void> {
  return context.database.transaction((transaction) =>
    deleteArtWithFiles(transaction, eq(runArt.id, artId), eq(runArt.userId, user.id)),
  );
}
