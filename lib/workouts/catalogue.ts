import type { ZoneId } from '@/lib/training/zones';
import type { StepLength, Workout, WorkoutBlock, WorkoutStep } from './workout';

function createBlock(step: WorkoutStep): WorkoutBlock {
  return { repeatCount: 1, steps: [step] };
}

function createWarmup(durationMin: number, zoneId: ZoneId = 'easy'): WorkoutBlock {
  return createBlock({ type: 'warmup', zoneId, length: { durationS: durationMin * 60 } });
}

function createCooldown(durationMin: number): WorkoutBlock {
  return createBlock({
    type: 'cooldown',
    zoneId: 'recovery',
    length: { durationS: durationMin * 60 },
  });
}

function createRun(zoneId: ZoneId, length: StepLength): WorkoutBlock {
  return createBlock({ type: 'run', zoneId, length });
}

function createRepeats(
  repeatCount: number,
  zoneId: ZoneId,
  length: StepLength,
  { recoveryS }: { recoveryS: number },
): WorkoutBlock {
  return {
    repeatCount,
    steps: [
      { type: 'run', zoneId, length },
      { type: 'recover', zoneId: 'recovery', length: { durationS: recoveryS } },
    ],
  };
}

/** In display order. The Train tab features the first few. */
export const WORKOUTS: Workout[] = [
  {
    id: 'first-intervals',
    name: 'First Intervals',
    category: 'intervals',
    description:
      'Six quick minutes with plenty of rest. Run tall, stay relaxed and finish feeling you could do one more.',
    isProOnly: false,
    blocks: [
      createWarmup(8),
      createRepeats(6, 'speed', { durationS: 60 }, { recoveryS: 90 }),
      createCooldown(5),
    ],
  },
  {
    id: 'first-tempo',
    name: 'First Tempo',
    category: 'tempo',
    description:
      'Three short blocks that teach you how comfortably hard feels. Settle in, and resist speeding up.',
    isProOnly: false,
    blocks: [
      createWarmup(8),
      createRepeats(3, 'tempo', { durationS: 5 * 60 }, { recoveryS: 120 }),
      createCooldown(5),
    ],
  },
  {
    id: 'easy-thirty',
    name: 'Easy Thirty',
    category: 'easy',
    description:
      'Half an hour at a pace where you could chat. Most of your week should feel like this.',
    isProOnly: false,
    blocks: [
      createWarmup(5, 'recovery'),
      createRun('easy', { durationS: 20 * 60 }),
      createCooldown(5),
    ],
  },
  {
    id: 'track-400s',
    name: 'Track 400s',
    category: 'intervals',
    description:
      'The classic speed session, on a track or any flat path. Aim to run the last lap as fast as the first.',
    isProOnly: false,
    blocks: [
      createWarmup(10),
      createRepeats(8, 'speed', { distanceM: 400 }, { recoveryS: 90 }),
      createCooldown(8),
    ],
  },
  {
    id: 'tempo-twenty',
    name: 'Tempo Twenty',
    category: 'tempo',
    description:
      'Twenty unbroken minutes near the pace you could race for an hour. It makes every race pace feel easier.',
    isProOnly: false,
    blocks: [createWarmup(10), createRun('tempo', { durationS: 20 * 60 }), createCooldown(10)],
  },
  {
    id: 'run-and-walk',
    name: 'Run and Walk',
    category: 'easy',
    description:
      'Gentle running with a walk between each block. Good for starting out, or for coming back after a break.',
    isProOnly: false,
    blocks: [
      createWarmup(5, 'recovery'),
      createRepeats(6, 'easy', { durationS: 2 * 60 }, { recoveryS: 60 }),
      createCooldown(5),
    ],
  },
  {
    id: 'pyramid',
    name: 'Pyramid',
    category: 'intervals',
    description:
      'Climb from one minute to three and back down. Hold one pace throughout, so the way down feels like flying.',
    isProOnly: true,
    blocks: [
      createWarmup(10),
      createRepeats(1, 'speed', { durationS: 60 }, { recoveryS: 60 }),
      createRepeats(1, 'speed', { durationS: 2 * 60 }, { recoveryS: 90 }),
      createRepeats(1, 'speed', { durationS: 3 * 60 }, { recoveryS: 120 }),
      createRepeats(1, 'speed', { durationS: 2 * 60 }, { recoveryS: 90 }),
      createRun('speed', { durationS: 60 }),
      createCooldown(8),
    ],
  },
  {
    id: 'progression',
    name: 'Progression',
    category: 'tempo',
    description:
      'Start easy and change up a gear every ten minutes. It rehearses a strong finish on tired legs.',
    isProOnly: true,
    blocks: [
      createWarmup(5, 'recovery'),
      createRun('easy', { durationS: 10 * 60 }),
      createRun('steady', { durationS: 10 * 60 }),
      createRun('tempo', { durationS: 10 * 60 }),
      createCooldown(5),
    ],
  },
  {
    id: 'recovery-jog',
    name: 'Recovery Jog',
    category: 'easy',
    description:
      'For the day after a race or a hard session. If it feels too slow, it is about right.',
    isProOnly: false,
    blocks: [createRun('recovery', { durationS: 20 * 60 })],
  },
  {
    id: '5k-repeats',
    name: '5K Repeats',
    category: 'intervals',
    description:
      'A whole 5K at race effort, in five pieces. Best run ten days or more before a race.',
    isProOnly: true,
    blocks: [
      createWarmup(12),
      createRepeats(5, 'speed', { distanceM: 1000 }, { recoveryS: 150 }),
      createCooldown(10),
    ],
  },
  {
    id: 'cruise-intervals',
    name: 'Cruise Intervals',
    category: 'tempo',
    description:
      'Long tempo blocks with just enough rest to keep your form. More time at tempo, for less strain.',
    isProOnly: true,
    blocks: [
      createWarmup(10),
      createRepeats(4, 'tempo', { durationS: 7 * 60 }, { recoveryS: 75 }),
      createCooldown(8),
    ],
  },
  {
    id: 'easy-with-strides',
    name: 'Easy with Strides',
    category: 'easy',
    description:
      'An easy run that ends with five short, smooth bursts. Think quick feet rather than sprinting.',
    isProOnly: true,
    blocks: [
      createWarmup(5, 'recovery'),
      createRun('easy', { durationS: 20 * 60 }),
      createRepeats(5, 'speed', { durationS: 20 }, { recoveryS: 60 }),
      createCooldown(3),
    ],
  },
  {
    id: 'thirty-thirty',
    name: 'Thirty Thirty',
    category: 'intervals',
    description:
      'Thirty seconds on, thirty seconds off. Keep the first few under control, because the rests soon feel short.',
    isProOnly: true,
    blocks: [
      createWarmup(10),
      createRepeats(12, 'speed', { durationS: 30 }, { recoveryS: 30 }),
      createCooldown(8),
    ],
  },
  {
    id: 'half-marathon-builder',
    name: 'Half Marathon Builder',
    category: 'tempo',
    description:
      'Two long blocks at about your half marathon effort. Practise your race-day drink in the break.',
    isProOnly: true,
    blocks: [
      createWarmup(10),
      createRepeats(2, 'tempo', { distanceM: 3000 }, { recoveryS: 180 }),
      createCooldown(10),
    ],
  },
  {
    id: 'long-run',
    name: 'Long Run',
    category: 'easy',
    description:
      'Time on your feet, with a steady ten minutes near the end. Take water, and start slower than you want to.',
    isProOnly: true,
    blocks: [
      createWarmup(5, 'recovery'),
      createRun('easy', { durationS: 60 * 60 }),
      createRun('steady', { durationS: 10 * 60 }),
      createCooldown(5),
    ],
  },
];

export function findWorkout(workoutId: string | undefined): Workout | undefined {
  return WORKOUTS.find(({ id }) => id === workoutId);
}
