import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChallengeDetails } from '@/components/challenges/ChallengeDetails';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useChallenges } from '@/lib/challenges/queries';

export default function ChallengeScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const challengesQuery = useChallenges();
  if (!challengesQuery.data)
    return (
      <FallbackScreen
        title="Challenge"
        query={challengesQuery}
        skeleton={<BlockSkeletons heights={[256, 84, 82]} />}
      />
    );
  const challenge = challengesQuery.data.items.find((item) => item.kind === kind);
  return challenge ? <ChallengeDetails challenge={challenge} /> : <Redirect href="/train" />;
}
