import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { LocalDatabase } from '@/lib/database/database';
import { postDrafts } from '@/lib/database/schema/post-drafts';
import type { FileService } from '@/lib/services/files';
import type { Account } from '@/lib/session/account';
import { deleteStoredFile } from '@/lib/uploads/local-copies';

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_IMAGE_COUNT = 6;

export const postDraftSchema = z.object({
  id: z.string(),
  text: z.string().trim().max(MAX_POST_LENGTH, 'Use 2,000 characters or fewer.'),
  imageKeys: z
    .array(z.string())
    .max(MAX_POST_IMAGE_COUNT, 'A post can have six photos. Remove one.'),
  runId: z.string().nullable(),
  clubId: z.string().nullable(),
});

export type PostDraft = z.output<typeof postDraftSchema>;

/** What another screen adds to the draft. The draft takes over the temporary file at `imageUri`. */
export type DraftAdditions = Partial<Record<'runId' | 'clubId' | 'imageUri', string>>;

export function hasDraftContent({
  text,
  imageKeys,
  runId,
}: Pick<PostDraft, 'text' | 'imageKeys' | 'runId'>): boolean {
  return text.trim() !== '' || imageKeys.length > 0 || runId !== null;
}

/** Moves the temporary file at `uri` to storage, and returns its key. */
export async function storeDraftImage(
  files: FileService,
  userId: string,
  uri: string,
): Promise<string> {
  const key = `post-${randomUUID()}-${userId}.jpg`;
  await files.storeFile(uri, key);
  return key;
}

export function writeDraft(database: LocalDatabase, draft: PostDraft): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.delete(postDrafts);
    if (hasDraftContent(draft)) await transaction.insert(postDrafts).values(draft);
  });
}

/** Returns the stored draft, or a new one, with the additions applied. */
export async function openDraft(
  { database, userId }: Account,
  files: FileService,
  { runId, clubId, imageUri }: DraftAdditions,
): Promise<PostDraft> {
  const storedDraft = await database.select().from(postDrafts).get();
  const draft = storedDraft ?? {
    id: randomUUID(),
    text: '',
    imageKeys: [],
    runId: null,
    clubId: null,
  };
  const addedKeys = imageUri ? [await storeDraftImage(files, userId, imageUri)] : [];
  const openedDraft = {
    ...draft,
    imageKeys: [...addedKeys, ...draft.imageKeys],
    runId: runId ?? draft.runId,
    clubId: clubId ?? draft.clubId,
  };
  await writeDraft(database, openedDraft);
  return openedDraft;
}

export async function deleteDraft(database: LocalDatabase, files: FileService): Promise<void> {
  const drafts = await database.delete(postDrafts).returning();
  for (const key of drafts.flatMap((draft) => draft.imageKeys)) await deleteStoredFile(files, key);
}
