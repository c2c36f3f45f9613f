import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Flex';
import { IconLine } from '@/components/ui/IconLine';
import { useIsPro } from '@/lib/subscription/pro-gate';
import { FREE_WORKOUTS_PER_WEEK } from '@/lib/workouts/allowance';
import { useRemainingWorkoutCount } from '@/lib/workouts/hooks';

/** Tells a free user how many guided workouts remain this week. */
export function AllowanceLine({ justify }: { justify?: 'center' }): ReactNode {
  const isPro = useIsPro();
  const remainingCount = useRemainingWorkoutCount();
  if (isPro || remainingCount === undefined) return null;
  return (
    <Row justify={justify}>
      {remainingCount === 0 ? (
        <IconLine icon="lock-closed" color="record" text="No free workouts left until Monday" />
      ) : (
        <IconLine
          icon="ticket-outline"
          text={`${remainingCount} of ${FREE_WORKOUTS_PER_WEEK} free workouts left this week`}
        />
      )}
    </Row>
  );
}
