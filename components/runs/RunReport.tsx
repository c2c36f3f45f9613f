import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Flex';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/constants/layout';
import type { Run } from '@/lib/runs/run-repository';
import { BestEffortList } from './BestEffortList';
import { ElevationChart } from './ElevationChart';
import { RecordBanner } from './RecordBanner';
import { RUN_MAP_HEIGHT, RunMap } from './RunMap';
import { RunStats } from './RunStats';
import { SplitsChart } from './SplitsChart';

/** The body of the summary and of a saved run. `children` go between the map and the figures. */
export function RunReport({ run, children }: { run: Run; children: ReactNode }): ReactNode {
  return (
    <>
      <Column gap={14}>
        <RunMap run={run} />
        {children}
        <RunStats run={run} />
        <RecordBanner run={run} />
      </Column>
      <SplitsChart splitTables={run.splitTables} />
      <ElevationChart elevationProfileM={run.elevationProfileM} distanceM={run.distanceM} />
      <BestEffortList bestEffortsS={run.bestEffortsS} />
    </>
  );
}

export function RunReportSkeleton(): ReactNode {
  return (
    <Column gap={14}>
      <Skeleton height={RUN_MAP_HEIGHT} borderRadius={radii.panel} />
      <Skeleton width="60%" height={30} />
      <Skeleton height={176} borderRadius={radii.card} />
    </Column>
  );
}
