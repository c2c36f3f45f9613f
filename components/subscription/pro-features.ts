import type { IconName } from '@/components/ui/Icon';
import type { ProFeature } from '@/lib/subscription/pro-gate';

interface ProFeatureText {
  icon: IconName;
  benefit: string;
  /** Where a subscriber finds it. */
  directions: string;
  paywallTitle: string;
}

export const PRO_FEATURES: Record<ProFeature, ProFeatureText> = {
  workouts: {
    icon: 'stopwatch',
    benefit: 'Unlimited guided workouts',
    directions: 'Pick any workout in Train.',
    paywallTitle: 'Unlock every workout',
  },
  analysis: {
    icon: 'stats-chart',
    benefit: 'Analysis of volume, pace and effort',
    directions: 'Open Analysis from Runs.',
    paywallTitle: 'Unlock Analysis',
  },
  territory: {
    icon: 'map',
    benefit: 'Your territory, for all time',
    directions: 'Open Territory from Runs.',
    paywallTitle: 'Unlock your full territory',
  },
  runArt: {
    icon: 'color-palette',
    benefit: 'Every run art template',
    directions: 'Press Create art on any run.',
    paywallTitle: 'Unlock all run art',
  },
  style: {
    icon: 'color-wand',
    benefit: 'Style: your presets on camera photos',
    directions: 'Turn it on in Tether, as a photographer.',
    paywallTitle: 'Unlock Style',
  },
};
