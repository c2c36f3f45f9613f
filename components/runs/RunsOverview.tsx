import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StartRunButton } from '@/components/recording/StartRunButton';
import { Column } from '@/components/ui/Flex';
import { RowSkeletons, Skeleton } from '@/components/ui/Skeleton';
import { gaps, radii } from '@/constants/layout';
import { InsightLinks } from './InsightLinks';
import { RecordTiles } from './RecordTiles';
import { WeekCard } from './WeekCard';

/** The part of the Runs tab above the history. */
export function RunsOverview(): ReactNode {
  return (
    <Column gap={gaps.section} style={styles.overview}>
      <Column gap={14}>
        <WeekCard />
        <StartRunButton label="Start run" />
        <InsightLinks />
      </Column>
      <RecordTiles />
    </Column>
  );
}

export function RunsSkeleton(): ReactNode {
  return (
    <Column gap={14}>
      <Skeleton height={250} borderRadius={radii.panel} />
      <Skeleton height={54} borderRadius={radii.row} />
      <RowSkeletons rowCount={4} />
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: gaps.row } });
