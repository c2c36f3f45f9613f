import type { TrainingMetric } from '../goals/schemas.js';

export interface ChallengeDefinition {
  kind: string;
  name: string;
  metric: TrainingMetric;
  /** Metres or runs. */
  target: number;
}

/**
 * Every month has these challenges. Badges of past months are derived from them too, so a new
 * target needs a new `kind`.
 */
export const CHALLENGE_DEFINITIONS: ChallengeDefinition[] = [
  { kind: '50k', name: '50K', metric: 'distance', target: 50_000 },
  { kind: '12-runs', name: 'Dozen', metric: 'runs', target: 12 },
  { kind: '100k', name: '100K', metric: 'distance', target: 100_000 },
  { kind: '200k', name: '200K', metric: 'distance', target: 200_000 },
];
