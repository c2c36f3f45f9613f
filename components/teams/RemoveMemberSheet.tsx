import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAccount } from '@/contexts/AccountContext';
import { useRemoveMember, type TeamMember } from '@/lib/teams/queries';

export function RemoveMemberSheet({
  eventId,
  member,
  onClose,
}: {
  eventId: string;
  member: TeamMember;
  onClose: () => void;
}): ReactNode {
  const removeMember = useRemoveMember(eventId);
  const isLeaving = member.userId === useAccount().userId;

  function handleRemoved(): void {
    onClose();
    if (isLeaving) router.dismissTo('/my-events');
  }

  return (
    <ConfirmSheet
      title={isLeaving ? 'Leave this event?' : `Remove ${member.displayName}?`}
      message={
        isLeaving
          ? 'Your photos stay on sale and you keep what they earn.'
          : 'Their photos stay on sale and they keep what they earn. The join code changes.'
      }
      confirmLabel={isLeaving ? 'Leave event' : 'Remove'}
      isDestructive
      mutation={removeMember}
      onConfirm={() => removeMember.mutate(member.userId, { onSuccess: handleRemoved })}
      onClose={onClose}
    />
  );
}
