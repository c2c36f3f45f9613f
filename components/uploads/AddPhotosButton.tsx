import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAddPhotos } from '@/lib/uploads/use-add-photos';

/** It stays open beneath the system picker: iOS cannot present one while a modal is closing. */
function AddPhotosSheet({ eventId, onClose }: { eventId: string; onClose: () => void }): ReactNode {
  const addPhotos = useAddPhotos(eventId);

  function openTether(): void {
    onClose();
    router.dismissTo({ pathname: '/tether', params: { eventId } });
  }

  return (
    <Sheet title="Add photos" onClose={onClose}>
      {addPhotos.isPending ? (
        <Notice icon="hourglass-outline" message="Getting your photos ready…" />
      ) : (
        <RowGroup>
          <ListRow
            icon="camera-outline"
            title="Camera"
            subtitle="Every shot goes on sale as you take it"
            onPress={openTether}
          />
          <ListRow
            icon="images-outline"
            title="Photo library"
            subtitle="Photos already on this phone"
            onPress={() => addPhotos.mutate('library', { onSuccess: onClose })}
          />
          <ListRow
            icon="folder-open-outline"
            title="Files"
            subtitle="A memory card, drive or cloud folder"
            onPress={() => addPhotos.mutate('files', { onSuccess: onClose })}
          />
        </RowGroup>
      )}
      <ErrorNotice error={addPhotos.error} />
    </Sheet>
  );
}

export function AddPhotosButton({ eventId }: { eventId: string }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Button label="Add photos" icon="add" onPress={() => setIsChoosing(true)} />
      {isChoosing && <AddPhotosSheet eventId={eventId} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
