import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/contexts/AccountContext';
import { RECORD_DISTANCES } from '@/lib/recording/best-efforts';
import { formatDuration, formatEffortPace, RECORD_LABELS } from '@/lib/runs/format';
import type { Run } from '@/lib/runs/run-repository';

export function BestEffortList({ bestEffortsS }: Pick<Run, 'bestEffortsS'>): ReactNode {
  const { units } = useUser();
  if (Object.keys(bestEffortsS).length === 0) return null;
  return (
    <Section title="Best efforts">
      <RowGroup>
        {RECORD_DISTANCES.map((distance) => {
          const timeS = bestEffortsS[distance];
          return (
            timeS !== undefined && (
              <ListRow
                key={distance}
                title={RECORD_LABELS[distance]}
                subtitle={formatEffortPace(distance, timeS, units)}
                trailing={<Text variant="price">{formatDuration(timeS)}</Text>}
              />
            )
          );
        })}
      </RowGroup>
    </Section>
  );
}
