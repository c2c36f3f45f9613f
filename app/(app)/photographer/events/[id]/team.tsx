import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { JoinCodeCard } from '@/components/teams/JoinCodeCard';
import { RemoveMemberSheet } from '@/components/teams/RemoveMemberSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { useAccount } from '@/contexts/AccountContext';
import { useEvent } from '@/lib/events/queries';
import { formatCount } from '@/lib/format/counts';
import { useTeam, type TeamMember } from '@/lib/teams/queries';

export default function TeamScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useAccount();
  const eventQuery = useEvent(id);
  const teamQuery = useTeam(id);
  const [memberToRemove, setMemberToRemove] = useState<TeamMember | null>(null);
  const event = eventQuery.data;
  const team = teamQuery.data;
  if (!event || !team)
    return (
      <FallbackScreen
        title="Photographers"
        query={event ? teamQuery : eventQuery}
        skeleton={<BlockSkeletons heights={[200, 130]} />}
      />
    );

  const ownMember = team.members.find((member) => member.userId === userId);
  const isOwner = event.membership === 'owner';
  return (
    <Screen header={<StackHeader title="Photographers" subtitle={event.name} />}>
      <ScrollContent gap={16} onRefresh={teamQuery.refetch}>
        {team.joinCode ? <JoinCodeCard joinCode={team.joinCode} eventName={event.name} /> : null}
        <RowGroup>
          {team.members.map((member) => (
            <ListRow
              key={member.userId}
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              subtitle={`${member.isOwner ? 'Owner · ' : ''}${formatCount(member.photoCount, 'photo')} on sale`}
              trailing={
                isOwner &&
                !member.isOwner && (
                  <IconButton
                    icon="person-remove-outline"
                    accessibilityLabel={`Remove ${member.displayName}`}
                    onPress={() => setMemberToRemove(member)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
        {ownMember && !isOwner && (
          <Button
            label="Leave event"
            icon="exit-outline"
            variant="destructive"
            onPress={() => setMemberToRemove(ownMember)}
          />
        )}
      </ScrollContent>
      {memberToRemove && (
        <RemoveMemberSheet
          eventId={id}
          member={memberToRemove}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Screen>
  );
}
