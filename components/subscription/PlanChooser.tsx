import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryState';
import { BlockSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { gaps } from '@/constants/layout';
import { formatMoney } from '@/lib/format/money';
import {
  usePlans,
  usePurchasePlan,
  useRestorePurchases,
  type Plan,
} from '@/lib/subscription/queries';
import { PLAN_TERMS, PlanOption } from './PlanOption';

export function PlanChooser(): ReactNode {
  const query = usePlans();
  const purchasePlan = usePurchasePlan();
  const restorePurchases = useRestorePurchases();
  const [selectedName, setSelectedName] = useState<Plan['plan']>('yearly');
  const plans = query.data?.items ?? [];
  const plan = plans.find((option) => option.plan === selectedName) ?? plans[0];
  if (!query.data || !plan)
    return <QueryFallback query={query} skeleton={<BlockSkeletons heights={[66, 66, 54]} />} />;

  const withTrial = !query.data.trialUsed && plan.trialDays > 0;
  const price = `${formatMoney(plan.priceCents, plan.currency)} a ${PLAN_TERMS[plan.plan].period}`;
  return (
    <Column gap={12}>
      <Column gap={gaps.row} role="radiogroup">
        {plans.map((option) => (
          <PlanOption
            key={option.plan}
            plan={option}
            monthlyPlan={plans.find((candidate) => candidate.plan === 'monthly')}
            isSelected={option === plan}
            onPress={() => setSelectedName(option.plan)}
          />
        ))}
      </Column>
      <ErrorNotice error={purchasePlan.error ?? restorePurchases.error} />
      <Button
        label={withTrial ? 'Start free trial' : 'Subscribe'}
        isBusy={purchasePlan.isPending}
        onPress={() => purchasePlan.mutate({ plan, withTrial })}
      />
      <Column gap={2}>
        <Text variant="label" align="center">
          {withTrial ? `${plan.trialDays} days free, then ${price}` : price}
        </Text>
        <Text variant="metadata" color="secondaryText" align="center">
          Renews automatically until you cancel. Cancel any time.
        </Text>
        <Button
          label="Restore purchase"
          variant="text"
          size="small"
          isBusy={restorePurchases.isPending}
          onPress={restorePurchases.mutate}
        />
      </Column>
    </Column>
  );
}
