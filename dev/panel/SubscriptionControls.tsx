import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/contexts/RuntimeContext';
import { showErrorBanner } from '@/lib/feedback/banners';
import { profileKeys } from '@/lib/profile/queries';
import { useSessionUser } from '@/lib/session/use-session';
import { postDevJson } from '../dev-api';

const STATUSES = ['trial', 'active', 'grace', 'expired'];

export function SubscriptionControls(): ReactNode {
  const { services, session, queryClient } = useRuntime();
  const user = useSessionUser();
  if (!user) return null;

  async function setStatus(status: string): Promise<void> {
    await postDevJson(
      `${services.apiUrl}/dev/subscription`,
      { status },
      session.getCredentials()?.token,
    );
    await queryClient.invalidateQueries({ queryKey: profileKeys.currentUser });
  }

  return (
    <Section title="Subscription" variant="overline">
      <Row wraps style={{ columnGap: 8 }}>
        {STATUSES.map((status) => (
          <Chip
            key={status}
            label={capitalize(status)}
            isSelected={status === user.subscription?.status}
            onPress={() => setStatus(status).catch(showErrorBanner)}
          />
        ))}
      </Row>
    </Section>
  );
}
