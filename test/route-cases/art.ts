import { createSavedRun } from '../support/tracks';

export default {
  '(app)/art/new': {
    url: '/art/new?runId=run-1',
    prepareAccount: ({ database }) => createSavedRun(database, { id: 'run-1' }),
    expectedText: 'Race bib',
  },
  '(app)/art/[id]': {
    url: '/art/art-1',
    async prepareAccount({ database, artStore }, { services }) {
      await createSavedRun(database, { id: 'run-1' });
      services.files.contents.set('temporary:art', Uint8Array.of(1));
      await artStore.saveArt({ id: 'art-1', runId: 'run-1', template: 'bold' }, 'temporary:art');
    },
    expectedText: 'Bold',
  },
  '(app)/camera': { url: '/camera', expectedText: 'Camera' },
};
