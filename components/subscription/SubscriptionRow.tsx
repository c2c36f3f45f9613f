import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useUser } from '@/contexts/AccountContext';
import { describeSubscription } from './subscription-status';

export function SubscriptionRow(): ReactNode {
  const { subscription } = useUser();
  return (
    <ListRow
      icon="star"
      iconColor="record"
      title="Splitframe Pro"
      subtitle={
        subscription ? describeSubscription(subscription) : 'Workouts, Analysis, run art and Style'
      }
      onPress={() => router.navigate('/subscription')}
    />
  );
}
