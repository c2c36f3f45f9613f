import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { AvatarRow } from '@/components/ui/AvatarRow';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import type { Person } from '@/lib/people/queries';
import { FollowButton } from './RelationshipButtons';

interface PersonRowProps {
  person: Person;
  subtitle?: string;
  /** Replaces the Follow button. */
  action?: ReactNode;
}

export function PersonRow({
  person,
  subtitle = person.followsCaller ? 'Follows you' : undefined,
  action = <FollowButton person={person} />,
}: PersonRowProps): ReactNode {
  const isOwn = useUser().id === person.id;
  return (
    <AvatarRow
      avatar={<Avatar name={person.displayName} url={person.avatarUrl} size={48} />}
      title={person.displayName}
      subtitle={subtitle}
      action={
        isOwn ? (
          <Text variant="label" color="mutedText">
            You
          </Text>
        ) : (
          action
        )
      }
      onPress={() => router.navigate(`/people/${person.id}`)}
    />
  );
}
