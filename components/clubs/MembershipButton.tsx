import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useMembership, type Club } from '@/lib/clubs/queries';

export function MembershipButton({
  club,
  ...props
}: { club: Club } & Pick<ButtonProps, 'size' | 'style'>): ReactNode {
  const { isOn, toggleValue } = useMembership(club);
  return (
    <Button
      label={isOn ? 'Joined' : 'Join'}
      accessibilityLabel={`${isOn ? 'Leave' : 'Join'} ${club.name}`}
      variant={isOn ? 'neutral' : 'primary'}
      onPress={toggleValue}
      {...props}
    />
  );
}
