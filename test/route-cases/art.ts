import { createSavedRun } from '../support/tracks';

export default {
  '(app)/art/new': {
    url: '/art/new?runId=run-1',
    prepareAccount: ({ database }) => createSavedRun(database, { id: 'run-1' }),
    expectedText: 'Race bib',
  },
  '(app)/camera': { url: '/camera', expectedText: 'Camera' },
};
