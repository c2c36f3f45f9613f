import { createSavedRun, storeRecording } from '../support/tracks';

const prepareAccount = ({ database }) => createSavedRun(database, { id: 'run-1' });

export default {
  '(app)/(tabs)/index': { url: '/', prepareAccount, expectedText: 'March 2026' },
  '(app)/runs/record': {
    url: '/runs/record',
    prepareAccount: async ({ database, recorder }) => {
      await storeRecording(database);
      await recorder.restoreRecording();
    },
    expectedText: '2 new personal records',
  },
  '(app)/runs/location-access': {
    url: '/runs/location-access?problem=approximate',
    expectedText: 'Turn on precise location',
  },
  '(app)/runs/records': { url: '/runs/records', prepareAccount, expectedText: '25:00' },
  '(app)/runs/[id]/index': { url: '/runs/run-1', prepareAccount, expectedText: 'Best efforts' },
  '(app)/runs/[id]/edit': { url: '/runs/run-1/edit', prepareAccount, expectedText: 'Save changes' },
};
