import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/RuntimeContext';
import { showErrorBanner } from '@/lib/feedback/banners';
import { createInvitation, formatJoinCode } from '@/lib/teams/join-form';

export function JoinCodeCard({
  joinCode,
  eventName,
}: {
  joinCode: string;
  eventName: string;
}): ReactNode {
  const { system } = useServices();
  const invitation = createInvitation(eventName, joinCode);
  return (
    <HeroCard gap={16}>
      <Column gap={4}>
        <Text variant="overline" color="secondaryText">
          Join code
        </Text>
        <Text
          variant="tabTitle"
          selectable
          aria-label={[...joinCode].join(' ')}
          style={{ letterSpacing: 4 }}
        >
          {formatJoinCode(joinCode)}
        </Text>
        <Text variant="caption" color="secondaryText">
          Anyone with this code can add photos. Each photographer is paid for their own.
        </Text>
      </Column>
      <Button
        label="Share code"
        icon="share-outline"
        onPress={() => system.shareText(invitation).catch(showErrorBanner)}
      />
    </HeroCard>
  );
}
