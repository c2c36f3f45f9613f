import type { ReactNode } from 'react';
import { GalleryPermissionError } from '@/lib/images/gallery-permission';
import { PermissionDenied } from './PermissionDenied';
import { Sheet } from './Sheet';

/** Open while `mutation` has failed because saving to the gallery is not allowed. */
export function GalleryDeniedSheet({
  mutation,
}: {
  mutation: { error: Error | null; reset: () => void };
}): ReactNode {
  if (!(mutation.error instanceof GalleryPermissionError)) return null;
  return (
    <Sheet title="Save to gallery" onClose={mutation.reset}>
      <PermissionDenied
        icon="images-outline"
        title="Photo access is off"
        message="Allow Splitframe to add to your photos in Settings, then save again."
      />
    </Sheet>
  );
}
