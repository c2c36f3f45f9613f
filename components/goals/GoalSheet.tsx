import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { ErrorNotice } from '@/components/ui/Notice';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useUser } from '@/contexts/AccountContext';
import { playHaptic } from '@/lib/feedback/haptics';
import { createGoalFormSchema } from '@/lib/goals/goal-form';
import type { GoalStatus } from '@/lib/goals/goals';
import { useSaveGoal } from '@/lib/goals/queries';
import type { Units } from '@/lib/runs/units';
import { formatAmount, type TrainingMetric } from '@/lib/training/metrics';

const METRIC_SEGMENTS: Segment<TrainingMetric>[] = [
  { value: 'distance', label: 'Distance' },
  { value: 'runs', label: 'Runs' },
];

const SUGGESTED_AMOUNTS = {
  km: ['10', '20', '30', '50'],
  mi: ['5', '10', '20', '30'],
  runs: ['2', '3', '4', '5'],
} as const;

interface GoalSheetProps {
  goal: GoalStatus | null;
  onClose: () => void;
}

export function GoalSheet({ goal, onClose }: GoalSheetProps): ReactNode {
  const { units } = useUser();
  const goalMutation = useSaveGoal();
  const getUnit = (metric: TrainingMetric): Units | 'runs' => (metric === 'runs' ? 'runs' : units);

  function getInitialValues(metric: TrainingMetric): { metric: TrainingMetric; amount: string } {
    const amount =
      goal?.metric === metric
        ? formatAmount(metric, goal.target, units).value
        : SUGGESTED_AMOUNTS[getUnit(metric)][1];
    return { metric, amount };
  }

  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(createGoalFormSchema(units)),
    defaultValues: getInitialValues(goal?.metric ?? 'distance'),
  });
  const [metric, amount] = useWatch({ control, name: ['metric', 'amount'] });

  function handleSaved(): void {
    playHaptic('success');
    onClose();
  }
  const submitForm = handleSubmit((values) =>
    goalMutation.mutate(values, { onSuccess: handleSaved }),
  );

  return (
    <Sheet title="Weekly goal" onClose={onClose}>
      <SegmentedControl
        accessibilityLabel="Kind of goal"
        segments={METRIC_SEGMENTS}
        value={metric}
        onChange={(nextMetric) => reset(getInitialValues(nextMetric))}
      />
      <Column gap={4}>
        <TextField
          control={control}
          name="amount"
          label="Each week"
          hint="Weeks start on Monday. Your goal carries over."
          suffix={getUnit(metric)}
          inputMode={metric === 'runs' ? 'numeric' : 'decimal'}
          selectTextOnFocus
          onSubmitEditing={() => submitForm()}
        />
        <Row gap={8} wraps>
          {SUGGESTED_AMOUNTS[getUnit(metric)].map((suggestion) => (
            <Chip
              key={suggestion}
              label={`${suggestion} ${getUnit(metric)}`}
              isSelected={suggestion === amount}
              onPress={() => setValue('amount', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      </Column>
      <ErrorNotice error={goalMutation.error} />
      <Column gap={4}>
        <Button label="Save goal" isBusy={goalMutation.isPending} onPress={submitForm} />
        {goal && (
          <Button
            label="Remove goal"
            variant="text"
            onPress={() => goalMutation.mutate({ metric, target: null }, { onSuccess: onClose })}
          />
        )}
      </Column>
    </Sheet>
  );
}
