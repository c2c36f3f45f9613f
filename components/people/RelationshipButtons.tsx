import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { showErrorBanner } from '@/lib/feedback/banners';
import { useFollow, useSetBlocked, type Person } from '@/lib/people/queries';

interface RelationshipButtonProps extends Pick<ButtonProps, 'size'> {
  person: Person;
}

export function FollowButton({ person, size = 'small' }: RelationshipButtonProps): ReactNode {
  const { isOn, toggleValue } = useFollow(person);
  return (
    <Button
      label={isOn ? 'Following' : 'Follow'}
      accessibilityLabel={`${isOn ? 'Unfollow' : 'Follow'} ${person.displayName}`}
      variant={isOn ? 'neutral' : 'primary'}
      size={size}
      onPress={toggleValue}
    />
  );
}

export function UnblockButton({ person, size = 'small' }: RelationshipButtonProps): ReactNode {
  const setBlocked = useSetBlocked(person);
  return (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${person.displayName}`}
      variant="neutral"
      size={size}
      isBusy={setBlocked.isPending}
      onPress={() => setBlocked.mutate(false, { onError: showErrorBanner })}
    />
  );
}
