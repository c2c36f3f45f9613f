import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedArtViewer } from '@/components/art/SavedArtViewer';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useSavedArt } from '@/lib/art/queries';

export default function SavedArtScreen(): ReactNode {
  const artQuery = useSavedArt(useLocalSearchParams<{ id: string }>().id);
  return (
    <ThemeContext value="dark">
      {artQuery.data ? (
        <SavedArtViewer art={artQuery.data} />
      ) : (
        <FallbackScreen query={artQuery} skeleton={<BlockSkeletons heights={[520]} />} />
      )}
    </ThemeContext>
  );
}
