import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Composer } from '@/components/composer/Composer';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useOpenedDraft } from '@/lib/posts/draft-queries';
import type { DraftAdditions } from '@/lib/posts/drafts';

export default function NewPostScreen(): ReactNode {
  const draftQuery = useOpenedDraft(useLocalSearchParams<DraftAdditions>());
  return draftQuery.data ? (
    <Composer initialDraft={draftQuery.data} />
  ) : (
    <FallbackScreen
      title="New post"
      query={draftQuery}
      skeleton={<BlockSkeletons heights={[44, 104]} />}
    />
  );
}
