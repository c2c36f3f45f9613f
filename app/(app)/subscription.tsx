import type { ReactNode } from 'react';
import { MembershipDetails } from '@/components/subscription/MembershipDetails';
import { PlanChooser } from '@/components/subscription/PlanChooser';
import { ProBenefits } from '@/components/subscription/ProBenefits';
import { describeSubscription } from '@/components/subscription/subscription-status';
import { StackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useUser } from '@/contexts/AccountContext';
import { useIsPro } from '@/lib/subscription/pro-gate';

export default function SubscriptionScreen(): ReactNode {
  const { subscription } = useUser();
  const isPro = useIsPro();
  return (
    <Screen header={<StackHeader title="Subscription" />}>
      <ScrollContent gap={16}>
        {subscription && isPro ? (
          <MembershipDetails subscription={subscription} />
        ) : (
          <>
            <ProBenefits />
            {subscription?.status === 'expired' && (
              <Notice
                icon="time"
                color="secondaryText"
                message={describeSubscription(subscription)}
              />
            )}
            <PlanChooser />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
