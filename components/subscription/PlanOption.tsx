import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { RadioCard } from '@/components/ui/RadioCard';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format/money';
import type { Plan } from '@/lib/subscription/queries';

export const PLAN_TERMS = {
  monthly: { title: 'Monthly', period: 'month', monthCount: 1 },
  yearly: { title: 'Yearly', period: 'year', monthCount: 12 },
};

interface PlanOptionProps {
  plan: Plan;
  /** The plan against which a saving is computed. */
  monthlyPlan?: Plan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, monthlyPlan, isSelected, onPress }: PlanOptionProps): ReactNode {
  const { title, monthCount } = PLAN_TERMS[plan.plan];
  const monthlyCents = plan.priceCents / monthCount;
  const savingPercent = monthlyPlan
    ? Math.floor(100 * (1 - monthlyCents / monthlyPlan.priceCents))
    : 0;
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} verticalPadding={12}>
      <Row flex={1} justify="space-between" wraps style={{ columnGap: 12 }}>
        <Column>
          <Row gap={8} wraps>
            <Text variant="header">{title}</Text>
            {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} />}
          </Row>
          <Text variant="caption" color="secondaryText">
            {monthCount > 1
              ? `${formatMoney(Math.round(monthlyCents), plan.currency)} a month`
              : 'Billed each month'}
          </Text>
        </Column>
        <Text variant="price">{formatMoney(plan.priceCents, plan.currency)}</Text>
      </Row>
    </RadioCard>
  );
}
