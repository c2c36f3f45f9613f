import { chunk, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  BASE_SPEED_MPS,
  createFix,
  createSteadyFixes,
  getTimeMs,
  START_MS,
} from '@/test/support/tracks';
import { computeRunSummary } from './run-summary';
import { RunTracker } from './run-tracker';

const BASE_FIXES = createSteadyFixes(0, 1560);

function summarizeFixes(points, { pauses = [], ...options } = {}) {
  return computeRunSummary({ points, pauses }, options);
}

function listPaces({ splits }) {
  return splits.map(({ paceS }) => paceS);
}

function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

/** The base run, interrupted at `stopSecond` for `stopS` seconds in which `travelM` are covered. */
function createInterruptedFixes(stopSecond, stopS, travelM = 0) {
  return range(1561 + stopS).map((second) => {
    const stoppedS = Math.min(Math.max(second - stopSecond, 0), stopS);
    return createFix(second, (second - stoppedS) * BASE_SPEED_MPS + (travelM * stoppedS) / stopS);
  });
}

/** Returns `count` values between about `-amplitude` and `amplitude`, each close to the one before. */
function createCorrelatedNoise(count, amplitude, seed) {
  let value = 0;
  return fc
    .sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), { seed, numRuns: count })
    .map((step) => (value = 0.95 * value + (amplitude * step) / 3700));
}

describe('the base run', () => {
  it('has five splits of 5:00, a partial of 200 m and a 5k of 25:00', () => {
    const summary = summarizeFixes(BASE_FIXES);

    expect(listPaces(summary)).toEqual([300, 300, 300, 300, 300]);
    expect(summary).toMatchObject({
      distanceM: 5200,
      durationS: 1560,
      partialSplit: { distanceM: 200, paceS: 300 },
    });
    expect(summary.bestEffortsS).toEqual({ '1k': 300, '5k': 1500 });
  });

  it('splits by the mile', () => {
    expect(listPaces(summarizeFixes(BASE_FIXES, { splitDistanceM: 1609.344 }))).toEqual([
      482.8, 482.8, 482.8,
    ]);
  });

  it('has its fifth split and its 5k when it ends at exactly 5,000 m', () => {
    const summary = summarizeFixes(createSteadyFixes(0, 1500));

    expect(summary.splits).toHaveLength(5);
    expect(summary.bestEffortsS['5k']).toBe(1500);
  });

  it('interpolates splits between sparse fixes', () => {
    const sparseFixes = BASE_FIXES.filter((_fix, index) => index % 7 === 0);

    expect(listPaces(summarizeFixes(sparseFixes))).toEqual([300, 300, 300, 300, 300]);
  });
});

it.each([0, 1])('summarises a track of %i fixes as zero', (fixCount) => {
  expect(summarizeFixes(BASE_FIXES.slice(0, fixCount))).toMatchObject({
    distanceM: 0,
    durationS: 0,
    elevGainM: 0,
    splits: [],
  });
});

describe('delivery', () => {
  function trackBatches(batchSize) {
    const tracker = new RunTracker(START_MS, [], true);
    for (const batch of chunk(createInterruptedFixes(450, 60), batchSize)) tracker.addFixes(batch);
    return { progress: tracker.getProgress(getTimeMs(1620)), samples: tracker.getSamples() };
  }

  it.each([7, 300])('gives the same result in batches of %i as one fix at a time', (batchSize) => {
    expect(trackBatches(batchSize)).toEqual(trackBatches(1));
  });

  it('ignores 30 fixes delivered twice', () => {
    expect(summarizeFixes([...BASE_FIXES.slice(0, 630), ...BASE_FIXES.slice(600)]).distanceM).toBe(
      5200,
    );
  });

  it('sorts 30 fixes delivered out of order', () => {
    const fixes = BASE_FIXES.toSpliced(600, 30, ...BASE_FIXES.slice(600, 630).reverse());

    expect(summarizeFixes(fixes).distanceM).toBe(5200);
  });
});

describe('GPS errors', () => {
  it.each([-300, -60, -20, -1, 0])(
    'ignores a first fix that is 500 m off at second %i',
    (second) => {
      const points = [createFix(second, 0, { eastM: 500, accM: 20 }), ...BASE_FIXES];

      const summary = summarizeFixes(points);

      expectWithin(summary.distanceM, 5200, 10);
      expect(summary.bestEffortsS['5k']).toBe(1500);
    },
  );

  it.each([40, 100])('does not count 30 fixes displaced %i m sideways', (eastM) => {
    const fixes = range(1561).map((second) =>
      createFix(second, second * BASE_SPEED_MPS, {
        eastM: second >= 600 && second < 630 ? eastM : 0,
      }),
    );

    const summary = summarizeFixes(fixes);

    expectWithin(summary.distanceM, 5200, 20);
    expect(summary.bestEffortsS['1k']).toBe(300);
  });

  it('drops fixes with an accuracy above 30 m', () => {
    const fixes = range(1561).map((second) =>
      createFix(second, second * BASE_SPEED_MPS, second % 2 ? { eastM: 8, accM: 31 } : {}),
    );

    expect(summarizeFixes(fixes).distanceM).toBe(5200);
  });

  it('does not count five minutes in a vehicle', () => {
    const fixes = createInterruptedFixes(600, 300, 6000);

    expectWithin(summarizeFixes(fixes).distanceM, 5200, 10);
  });

  it('bridges 90 s without fixes as running', () => {
    expect(summarizeFixes(BASE_FIXES.toSpliced(600, 90))).toMatchObject({
      distanceM: 5200,
      durationS: 1560,
    });
  });
});

describe('autopause', () => {
  it.each([3, 5, 8])(
    'counts under 10 m for 5 minutes of standing with %i m of jitter',
    (jitterM) => {
      for (const seed of range(20)) {
        const eastNoise = createCorrelatedNoise(300, jitterM, seed + 100);
        const tracker = new RunTracker(START_MS, [], true);

        tracker.addFixes(
          createCorrelatedNoise(300, jitterM, seed).map((northM, second) =>
            createFix(second, northM, { eastM: eastNoise[second], accM: jitterM }),
          ),
        );

        const progress = tracker.getProgress(getTimeMs(300));
        expect(progress.distanceM).toBeLessThan(10);
        expect(progress.isAutopaused).toBe(true);
      }
    },
  );

  it('leaves a 60 s stop out of its split', () => {
    expectWithin(summarizeFixes(createInterruptedFixes(450, 60)).splits[1].paceS, 300, 2);
  });

  it('keeps a 60 s stop in its split when turned off', () => {
    const summary = summarizeFixes(createInterruptedFixes(450, 60), { isAutopauseEnabled: false });

    expect(summary.splits[1].paceS).toBe(360);
  });

  it('keeps a 60 s stop in a best effort', () => {
    expect(summarizeFixes(createInterruptedFixes(450, 60)).bestEffortsS['5k']).toBe(1560);
  });

  it.each([0, -1, null])('does not pause at 1.4 m/s with a reported speed of %s', (speedMps) => {
    const fixes = createSteadyFixes(0, 600, 1.4).map((fix) => ({ ...fix, speedMps }));

    expect(summarizeFixes(fixes)).toMatchObject({ distanceM: 840, durationS: 600 });
  });

  it('keeps a corner just before a stop', () => {
    const fixes = range(130).map((second) =>
      createFix(second, 6 * Math.min(second, 100), { eastM: second > 100 ? 6 : 0 }),
    );

    expect(summarizeFixes(fixes)).toMatchObject({ distanceM: 606, durationS: 101 });
  });

  it('does not pause at a turnaround', () => {
    const tracker = new RunTracker(START_MS, [], true);

    tracker.addFixes(
      range(106).map((second) => createFix(second, 3 * (100 - Math.abs(100 - second)))),
    );

    expect(tracker.getProgress(getTimeMs(105)).isAutopaused).toBe(false);
  });

  it('keeps the distance of a climb that is slower than the stop speed', () => {
    expectWithin(summarizeFixes(createSteadyFixes(0, 1000, 0.4)).distanceM, 400, 30);
  });
});

describe('manual pauses', () => {
  it('leaves out 400 m travelled during a 120 s pause', () => {
    const summary = summarizeFixes(createInterruptedFixes(600, 120, 400), {
      pauses: [[getTimeMs(600), getTimeMs(720)]],
    });

    expect(summary).toMatchObject({
      distanceM: 5200,
      durationS: 1560,
      elapsedS: 1680,
      bestEffortsS: { '1k': 300, '5k': 1620 },
    });
    expect(summary.route).toHaveLength(2);
  });

  it('measures 5 × 200 m with paused rests on elapsed time', () => {
    const fixes = range(5).flatMap((repeatIndex) =>
      range(41).map((second) =>
        createFix(130 * repeatIndex + second, 200 * repeatIndex + 5 * second),
      ),
    );
    const pauses = range(4).map((index) => [
      getTimeMs(130 * index + 40),
      getTimeMs(130 * index + 130),
    ]);

    expectWithin(summarizeFixes(fixes, { pauses }).bestEffortsS['1k'], 560, 0.1);
  });
});

describe('elevation', () => {
  /** Three hills of 40 m. */
  const hillFixes = BASE_FIXES.map((fix, second) => ({
    ...fix,
    altM: 20 - 20 * Math.cos((2 * Math.PI * second) / 520),
  }));

  it('sums the climbs', () => {
    expectWithin(summarizeFixes(hillFixes).elevGainM, 120, 1);
  });

  it('is unchanged by 50 m added to every altitude', () => {
    const raisedFixes = hillFixes.map((fix) => ({ ...fix, altM: fix.altM + 50 }));

    expect(summarizeFixes(raisedFixes).elevGainM).toBe(summarizeFixes(hillFixes).elevGainM);
  });

  it('finds little ascent in the altitude noise of a flat run', () => {
    const noise = createCorrelatedNoise(BASE_FIXES.length, 8, 1);

    const summary = summarizeFixes(
      BASE_FIXES.map((fix, index) => ({ ...fix, altM: noise[index] })),
    );

    expect(summary.elevGainM).toBeLessThan(50);
  });

  it('has no profile without altitudes', () => {
    const summary = summarizeFixes(BASE_FIXES.map((fix) => ({ ...fix, altM: null })));

    expect(summary).toMatchObject({ elevGainM: 0, elevationProfileM: [] });
    expect(summary.splits[0].elevDeltaM).toBeNull();
  });
});

describe('any track', () => {
  /** Stretches of standing, running and impossible speed, with gaps between their fixes. */
  const trackArbitrary = fc
    .array(
      fc.record({
        speedMps: fc.constantFrom(0, 0.3, 1.4, 3, -3, 6, 11, 40),
        fixCount: fc.integer({ min: 1, max: 120 }),
        intervalS: fc.constantFrom(1, 1, 5, 30),
      }),
      { maxLength: 12 },
    )
    .map((stretches) => {
      let second = 0;
      let northM = 0;
      return stretches.flatMap(({ speedMps, fixCount, intervalS }) =>
        range(fixCount).map(() =>
          createFix((second += intervalS), (northM += speedMps * intervalS)),
        ),
      );
    });

  function assertForAnySummary(assertSummary) {
    fc.assert(
      fc.property(trackArbitrary, (fixes) => assertSummary(summarizeFixes(fixes))),
      { seed: 1, numRuns: 300 },
    );
  }

  it('stays within the limits that the server checks', () => {
    assertForAnySummary(({ distanceM, durationS, elapsedS, bestEffortsS }) => {
      expect(durationS).toBeLessThanOrEqual(elapsedS);
      expect(distanceM).toBeLessThanOrEqual(12 * durationS + 1);
      expect(bestEffortsS['1k'] ?? Infinity).toBeGreaterThan(999 / 12);
    });
  });

  it('has splits that take no longer than the run', () => {
    assertForAnySummary(({ splits, durationS }) => {
      expect(sumBy(splits, ({ paceS }) => paceS - 0.1)).toBeLessThanOrEqual(durationS);
    });
  });
});
