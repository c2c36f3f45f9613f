import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { AvatarRow } from '@/components/ui/AvatarRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/List';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { gaps } from '@/constants/layout';
import { useUser } from '@/contexts/AccountContext';
import { useClubSearch, type Club } from '@/lib/clubs/queries';
import { formatCount } from '@/lib/format/counts';
import { MembershipButton } from './MembershipButton';

function ClubRow({ club }: { club: Club }): ReactNode {
  const isOwner = useUser().id === club.ownerId;
  return (
    <AvatarRow
      avatar={<Avatar name={club.name} shape="square" size={48} />}
      title={club.name}
      subtitle={formatCount(club.memberCount, 'member')}
      action={
        isOwner ? (
          <Text variant="label" color="mutedText">
            Your club
          </Text>
        ) : (
          <MembershipButton club={club} size="small" />
        )
      }
      onPress={() => router.navigate(`/clubs/${club.id}`)}
    />
  );
}

export function ClubSearch({ searchText }: { searchText: string }): ReactNode {
  return (
    <PagedList
      query={useClubSearch(searchText)}
      skeleton={<RowSkeletons />}
      renderItem={({ item }) => <ClubRow club={item} />}
      ListHeaderComponent={
        <Button
          label="Create a club"
          icon="add"
          variant="tinted"
          onPress={() => router.navigate('/clubs/new')}
          style={{ marginBottom: gaps.row }}
        />
      }
      emptyState={
        searchText ? (
          <EmptyState
            icon="search"
            title="No clubs found"
            message="Try part of the name, or create the club yourself."
          />
        ) : (
          <EmptyState
            icon="people-outline"
            title="No clubs yet"
            message="Create the first one for the people you run with."
          />
        )
      }
    />
  );
}
