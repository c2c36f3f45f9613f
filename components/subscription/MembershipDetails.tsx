import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { HeroCard } from '@/components/ui/HeroCard';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopicList } from '@/components/ui/TopicList';
import { useManageSubscription, type Subscription } from '@/lib/subscription/queries';
import { PLAN_TERMS } from './PlanOption';
import { PRO_FEATURES } from './pro-features';
import { describeSubscription, STATUS_LABELS } from './subscription-status';

const TOPICS = Object.values(PRO_FEATURES).map(({ icon, benefit, directions }) => ({
  icon,
  title: benefit,
  text: directions,
}));

/** A subscriber's plan, and what it includes. */
export function MembershipDetails({ subscription }: { subscription: Subscription }): ReactNode {
  const manageSubscription = useManageSubscription();
  const isPaymentDue = subscription.status === 'grace';
  return (
    <>
      <HeroCard gap={16} tone={isPaymentDue ? 'gold' : 'green'}>
        <Row gap={8} justify="space-between" wraps>
          <Text variant="overline" color="record">
            Splitframe Pro
          </Text>
          <Badge label={STATUS_LABELS[subscription.status]} color="text" />
        </Row>
        <Column gap={4}>
          <Text
            role="heading"
            variant="screenTitle"
          >{`${PLAN_TERMS[subscription.plan].title} plan`}</Text>
          <Text>{describeSubscription(subscription)}</Text>
        </Column>
      </HeroCard>
      <ErrorNotice error={manageSubscription.error} />
      <Button
        label="Manage or cancel"
        variant={isPaymentDue ? 'primary' : 'outlined'}
        onPress={manageSubscription.mutate}
      />
      <Section title="Included" variant="overline">
        <TopicList topics={TOPICS} />
      </Section>
    </>
  );
}
