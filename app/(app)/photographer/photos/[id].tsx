import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { DeletePhotoButton } from '@/components/photographer/PhotoCorrections';
import { PhotoDetails } from '@/components/photographer/PhotoDetails';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { showSuccessBanner } from '@/lib/feedback/banners';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { PHOTO_FAILURE_MESSAGES } from '@/lib/photos/failure-messages';
import { usePhoto, type Photo } from '@/lib/photos/gallery-queries';

function renderPhoto(photo: Photo): ReactNode {
  if (photo.preview) return <PhotoDetails photo={photo} preview={photo.preview} />;
  if (photo.failureReason) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="danger"
        title="This photo isn't on sale"
        message={PHOTO_FAILURE_MESSAGES[photo.failureReason]}
      />
    );
  }
  return (
    <EmptyState
      icon="sync"
      title="Processing"
      message="We're adding the watermark and reading the bibs. Pull down to check again."
    />
  );
}

export default function PhotographerPhotoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePhoto(id);
  const photo = query.data;
  const [isDeleted, setIsDeleted] = useState(false);

  // An effect, so that the bib form and its guard have unmounted before the screen is left.
  useEffect(() => {
    if (!isDeleted) return;
    showSuccessBanner('Photo deleted.');
    navigateBack();
  }, [isDeleted]);

  if (isDeleted) return null;
  return (
    <Screen
      header={
        <StackHeader
          title={photo?.filename ?? 'Photo'}
          actions={
            photo?.isOwn && <DeletePhotoButton photo={photo} onDeleted={() => setIsDeleted(true)} />
          }
        />
      }
    >
      <ScrollContent gap={16} onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<BlockSkeletons heights={[240, 40, 72, 60]} />}>
          {renderPhoto}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
