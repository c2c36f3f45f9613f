import type { ReactNode } from 'react';
import { RecordCard } from '@/components/runs/RecordCard';
import { StackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { gaps } from '@/constants/layout';
import { RECORD_DISTANCES } from '@/lib/recording/best-efforts';
import { useRecords } from '@/lib/runs/queries';

export default function RecordsScreen(): ReactNode {
  const recordsQuery = useRecords();
  return (
    <Screen header={<StackHeader title="Personal records" />}>
      <ScrollContent gap={gaps.row}>
        <QueryState query={recordsQuery} skeleton={<RowSkeletons />}>
          {(records) =>
            RECORD_DISTANCES.map((distance) => (
              <RecordCard
                key={distance}
                distance={distance}
                record={records.find((record) => record.distance === distance)}
              />
            ))
          }
        </QueryState>
        <Notice message="A record is your fastest stretch of that distance within any run. As in a race, stops count towards the time." />
      </ScrollContent>
    </Screen>
  );
}
