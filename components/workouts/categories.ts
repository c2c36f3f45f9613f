import type { IconName } from '@/components/ui/Icon';
import type { HeroTone } from '@/constants/colors';
import type { WorkoutCategory } from '@/lib/workouts/workout';

export const CATEGORIES: Record<
  WorkoutCategory,
  { label: string; icon: IconName; tone: HeroTone }
> = {
  intervals: { label: 'Intervals', icon: 'flash', tone: 'orange' },
  tempo: { label: 'Tempo', icon: 'speedometer', tone: 'blue' },
  easy: { label: 'Easy', icon: 'leaf', tone: 'green' },
};
