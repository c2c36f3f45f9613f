import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackHeader } from '@/components/ui/Headers';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { AllowanceLine } from '@/components/workouts/AllowanceLine';
import { StartWorkoutButton } from '@/components/workouts/StartWorkoutButton';
import { StepList } from '@/components/workouts/StepList';
import { WorkoutHero } from '@/components/workouts/WorkoutHero';
import { useRecords } from '@/lib/runs/queries';
import { useSetting } from '@/lib/settings/use-setting';
import { findReferenceEffort, formatEffort } from '@/lib/training/zones';
import { findWorkout } from '@/lib/workouts/catalogue';

export default function WorkoutScreen(): ReactNode {
  const workout = findWorkout(useLocalSearchParams<{ id: string }>().id);
  const referenceEffort = findReferenceEffort(useRecords().data ?? []);
  const [areVoiceCuesEnabled, setAreVoiceCuesEnabled] = useSetting('areVoiceCuesEnabled');
  if (!workout) return <Redirect href="/workouts" />;
  return (
    <Screen
      header={<StackHeader title="Guided workout" />}
      footer={
        <>
          <StartWorkoutButton workout={workout} />
          {!workout.isProOnly && <AllowanceLine justify="center" />}
        </>
      }
    >
      <ScrollContent gap={18}>
        <WorkoutHero workout={workout} />
        <Text color="secondaryText">{workout.description}</Text>
        <Section title="Steps">
          <StepList blocks={workout.blocks} />
        </Section>
        <RowGroup>
          <SwitchRow
            icon="headset"
            title="Voice cues"
            subtitle="Hear each step over your music, also with the screen locked."
            isOn={areVoiceCuesEnabled}
            onChange={setAreVoiceCuesEnabled}
          />
          <ListRow
            icon="speedometer"
            title={referenceEffort ? 'Paces made for you' : 'Starter paces'}
            subtitle={
              referenceEffort
                ? `Based on your ${formatEffort(referenceEffort)}.`
                : 'Go by feel for now. They adapt once you have saved a run.'
            }
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
