import { useState, type ReactNode } from 'react';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { AllowanceLine } from '@/components/workouts/AllowanceLine';
import { CATEGORIES } from '@/components/workouts/categories';
import { WorkoutCard } from '@/components/workouts/WorkoutCard';
import { gaps } from '@/constants/layout';
import { WORKOUTS } from '@/lib/workouts/catalogue';

export default function WorkoutsScreen(): ReactNode {
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const workouts = WORKOUTS.filter(
    ({ category }) => selectedCategory === null || category === selectedCategory,
  );
  return (
    <Screen header={<StackHeader title="Guided workouts" />}>
      <ChipBar>
        <Chip
          label="All"
          isSelected={selectedCategory === null}
          onPress={() => setSelectedCategory(null)}
        />
        {Object.entries(CATEGORIES).map(([category, { label, icon }]) => (
          <Chip
            key={category}
            label={label}
            icon={icon}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipBar>
      <ScrollContent key={selectedCategory} gap={gaps.row}>
        <AllowanceLine />
        {workouts.map((workout) => (
          <WorkoutCard key={workout.id} workout={workout} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
