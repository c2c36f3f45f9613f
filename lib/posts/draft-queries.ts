import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { createBinaryBody, readData } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { LOCAL_QUERY_OPTIONS } from '@/lib/api/query-client';
import { useCommunityMutation } from '@/lib/community/cache';
import { showErrorBanner, showSuccessBanner } from '@/lib/feedback/banners';
import { playHaptic } from '@/lib/feedback/haptics';
import { resizeImage } from '@/lib/images/resize-image';
import { listUnsyncedRuns } from '@/lib/runs/history';
import { deleteStoredFile } from '@/lib/uploads/local-copies';
import {
  deleteDraft,
  openDraft,
  storeDraftImage,
  writeDraft,
  type DraftAdditions,
  type PostDraft,
} from './drafts';

const IMAGE_LONG_SIDE_PX = 1920;

/** Opens the draft once for each composer that mounts, and for each image that returns to it. */
export function useOpenedDraft(additions: DraftAdditions): UseQueryResult<PostDraft> {
  const account = useAccount();
  const { files } = useServices();
  const [composerId] = useState(() => randomUUID());
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['post-draft', composerId, additions.imageUri],
    queryFn: () => openDraft(account, files, additions),
  });
}

export function useWriteDraft(): (draft: PostDraft) => void {
  const { database } = useAccount();
  return useCallback(
    (draft) => void writeDraft(database, draft).catch(showErrorBanner),
    [database],
  );
}

export function useDiscardDraft(): UseMutationResult<void, Error, void> {
  const { database } = useAccount();
  const { files } = useServices();
  return useMutation({ mutationFn: () => deleteDraft(database, files), onError: showErrorBanner });
}

export function useDraftImageUri(key: string): string | undefined {
  const { files } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['post-draft-image', key],
    queryFn: () => files.getStoredFileUri(key),
  }).data;
}

/** Lets the user pick up to the given number of photos, and passes on the key of each stored copy. */
export function usePickDraftImages(
  onImageStored: (key: string) => void,
): UseMutationResult<void, Error, number> {
  const { userId } = useAccount();
  const { files, photoLibrary } = useServices();
  return useMutation({
    async mutationFn(maxCount) {
      for (const photo of await photoLibrary.pickPhotos({ maxCount })) {
        const copy = await resizeImage(photo, IMAGE_LONG_SIDE_PX);
        onImageStored(await storeDraftImage(files, userId, copy.uri));
        await files.deleteFile(photo.uri);
      }
    },
    onError: showErrorBanner,
  });
}

export function useDeleteDraftImage(): (key: string) => void {
  const { files } = useServices();
  return (key) => void deleteStoredFile(files, key).catch(showErrorBanner);
}

/** Sends the draft and then deletes it. After a failure the draft is unchanged. */
export function usePublishDraft(): UseMutationResult<void, Error, PostDraft> {
  const { api, database, runSync } = useAccount();
  const { files } = useServices();
  // A retry uploads only the images that have not arrived yet.
  const [imageIdsByKey] = useState(() => new Map<string, string>());

  async function uploadImage(key: string): Promise<string> {
    const bytes = await files.readBytes(await files.getStoredFileUri(key));
    const { id } = await readData(
      api.POST('/post-images', { ...createBinaryBody(bytes, 'image/jpeg') }),
    );
    imageIdsByKey.set(key, id);
    return id;
  }

  return useCommunityMutation(async ({ id, imageKeys, ...fields }: PostDraft) => {
    const unsyncedRuns = await listUnsyncedRuns(database);
    if (unsyncedRuns.some(({ runId }) => runId === fields.runId)) await runSync.syncRuns();

    const imageIds: string[] = [];
    for (const key of imageKeys) imageIds.push(imageIdsByKey.get(key) ?? (await uploadImage(key)));
    try {
      await api.PUT('/posts/{id}', { params: { path: { id } }, body: { ...fields, imageIds } });
    } catch (error) {
      if (hasErrorCode(error, 'post_image_not_found')) imageIdsByKey.clear();
      throw error;
    }
    await deleteDraft(database, files);
    playHaptic('success');
    showSuccessBanner('Posted');
  });
}
