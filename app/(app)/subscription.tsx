import type { ReactNode } from 'react';
import { PlanChooser } from '@/components/subscription/PlanChooser';
import { PLAN_TERMS } from '@/components/subscription/PlanOption';
import { ProBenefits } from '@/components/subscription/ProBenefits';
import {
  describeSubscription,
  SUBSCRIPTION_BADGES,
} from '@/components/subscription/subscription-status';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useUser } from '@/contexts/AccountContext';
import { useIsPro } from '@/lib/subscription/pro-gate';
import { useManageSubscription } from '@/lib/subscription/queries';

export default function SubscriptionScreen(): ReactNode {
  const { subscription } = useUser();
  const isPro = useIsPro();
  const manageSubscription = useManageSubscription();
  return (
    <Screen header={<StackHeader title="Subscription" />}>
      <ScrollContent gap={16}>
        <ProBenefits />
        {subscription && (
          <RowGroup>
            <ListRow
              title={`${PLAN_TERMS[subscription.plan].title} plan`}
              subtitle={describeSubscription(subscription)}
              trailing={<Badge {...SUBSCRIPTION_BADGES[subscription.status]} />}
            />
          </RowGroup>
        )}
        <ErrorNotice error={manageSubscription.error} />
        {isPro ? (
          <Button label="Manage or cancel" variant="outlined" onPress={manageSubscription.mutate} />
        ) : (
          <PlanChooser />
        )}
      </ScrollContent>
    </Screen>
  );
}
