import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { createBinaryBody, readData, type ApiClient } from '@/lib/api/client';
import { readResizedImage } from '@/lib/images/resize-image';
import type { FileService, LocalImage } from '@/lib/services/files';
import type { EventFormOutput } from './event-form';
import { cacheSavedEvent, type RaceEvent } from './queries';

const COVER_LONG_SIDE_PX = 2000;

async function uploadCover(
  api: ApiClient,
  files: FileService,
  id: string,
  image: LocalImage,
): Promise<RaceEvent> {
  const bytes = await readResizedImage(files, image, COVER_LONG_SIDE_PX);
  return readData(
    api.PUT('/events/{id}/cover', {
      params: { path: { id } },
      ...createBinaryBody(bytes, 'image/jpeg'),
    }),
  );
}

/** Updates the event with `existingId`, or creates one. */
export function useSaveEvent(
  existingId?: string,
): UseMutationResult<RaceEvent, Error, EventFormOutput> {
  const { api } = useAccount();
  const { files } = useServices();
  const queryClient = useQueryClient();
  // Set after creation, so that a retry after a failed cover upload creates no second event.
  const [id, setId] = useState(existingId);

  return useMutation({
    async mutationFn({ newCover, ...body }) {
      const event = id
        ? await readData(api.PATCH('/events/{id}', { params: { path: { id } }, body }))
        : await readData(api.POST('/events', { body }));
      setId(event.id);
      cacheSavedEvent(queryClient, event);
      if (newCover) cacheSavedEvent(queryClient, await uploadCover(api, files, event.id, newCover));
      return event;
    },
  });
}
