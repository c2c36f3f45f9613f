import { buildArtContent } from './content';
import { resolveDesign } from './design';

const MARATHON = {
  title: 'Marathon',
  localDate: '2026-03-08',
  distanceM: 42_200,
  durationS: 12_660,
  elapsedS: 12_900,
  elevGainM: 100,
  polylines: [],
  elevationProfileM: [],
  bestEffortsS: { '10k': 2900, '42k': 12_658 },
  splitTables: {
    km: {
      splits: Array(42).fill({ distanceM: 1000, paceS: 300 }),
      partialSplit: { distanceM: 200, paceS: 190 },
    },
    mi: { splits: [], partialSplit: null },
  },
};

function buildContent(choices = {}, { units = 'km', newRecords = [] } = {}) {
  return buildArtContent(MARATHON, resolveDesign(choices), {
    units,
    newRecords,
    runnerName: 'Test Runner',
  });
}

it('formats the figures in the user’s units', () => {
  const { stats } = buildContent({}, { units: 'mi' });

  expect(stats.map(({ value, unit }) => value + unit)).toEqual(['26.22mi', '3:31:00', '8:03/mi']);
});

it('lists only the figures that are switched on', () => {
  const { stats } = buildContent({ showsDistance: false, showsPace: false, time: 'elapsed' });

  expect(stats).toEqual([{ label: 'Elapsed', value: '3:35:00', unit: '' }]);
});

it('merges a marathon’s splits in fives', () => {
  const labels = buildContent().splits.map(({ label }) => label);

  expect(labels).toEqual(['5', '10', '15', '20', '25', '30', '35', '40', '42.20']);
});

it('weights a merged pace by distance', () => {
  expect(buildContent().splits.at(-1).pace).toBe('4:50');
});

it('names a record that the run set', () => {
  const { achievement } = buildContent(
    {},
    { newRecords: [{ distance: '10k', timeS: 2900, marginS: 12 }] },
  );

  expect(achievement).toEqual({
    heading: 'Personal record',
    distanceLabel: '10K',
    time: '48:20',
    note: '0:12 faster',
  });
});

it('claims no record for a run that set none', () => {
  expect(buildContent().achievement).toMatchObject({
    heading: 'Best effort',
    distanceLabel: 'Marathon',
  });
});
