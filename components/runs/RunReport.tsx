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

interface RunReportProps {
  run: Run;
  /** Goes between the map and the figures. */
  heading: ReactNode;
  /** Go between the figures and the charts. */
  children: ReactNode;
}

/** The body of the summary and of a saved run. */
export function RunReport({ run, heading, children }: RunReportProps): ReactNode {
  return (
    <>
      <Column gap={14}>
        <RunMap run={run} />
        {heading}
        <RunStats run={run} />
        <RecordBanner run={run} />
        {children}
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
