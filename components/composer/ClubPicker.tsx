import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { useClub, useJoinedClubs } from '@/lib/clubs/queries';
import { formatCount } from '@/lib/format/counts';

interface ClubPickerProps {
  clubId: string | null;
  onChange: (clubId: string | null) => void;
}

function ClubChip({ clubId, onPress }: { clubId: string; onPress: () => void }): ReactNode {
  const club = useClub(clubId).data;
  return <Chip icon="people" label={club?.name ?? 'Club'} isSelected onPress={onPress} />;
}

/** Chooses the club, if any, in whose feed the post also appears. */
export function ClubPicker({ clubId, onChange }: ClubPickerProps): ReactNode {
  const clubsQuery = useJoinedClubs();
  const [isOpen, setIsOpen] = useState(false);
  const checkmark = <Icon name="checkmark-circle" size={24} color="accent" />;

  function selectClub(selectedId: string | null): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      {clubId ? (
        <ClubChip clubId={clubId} onPress={() => setIsOpen(true)} />
      ) : (
        <Chip
          icon="people-outline"
          label="Add to a club"
          isSelected={false}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title="Choose a club" onClose={() => setIsOpen(false)} isFullHeight>
          <PagedList
            query={clubsQuery}
            gutter={10}
            skeleton={<RowSkeletons />}
            ItemSeparatorComponent={null}
            ListHeaderComponent={
              <ListRow
                icon="person"
                title="No club"
                subtitle="On your profile and in your followers' feeds"
                trailing={clubId ? null : checkmark}
                onPress={() => selectClub(null)}
              />
            }
            emptyState={
              <EmptyState
                icon="people-outline"
                title="No clubs yet"
                message="Join a club from the Community tab to post in it."
              />
            }
            renderItem={({ item }) => (
              <ListRow
                leading={<Avatar name={item.name} shape="square" size={36} />}
                title={item.name}
                subtitle={formatCount(item.memberCount, 'member')}
                trailing={item.id === clubId ? checkmark : null}
                onPress={() => selectClub(item.id)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
