import { matchKeys } from '@/lib/photos/queries';
import { EVENT, MATCH, EVENT_RESPONSES as responses } from '../support/events';

const url = `/events/${EVENT.id}`;

export default {
  '(app)/(tabs)/photos': { url: '/photos', responses, expectedText: EVENT.name },
  '(app)/events/[id]/index': { url, responses, expectedText: 'Search by selfie' },
  '(app)/events/[id]/results': {
    url: `${url}/results?bib=1234`,
    responses,
    expectedText: '1 photo found',
  },
  '(app)/events/[id]/selfie': { url: `${url}/selfie`, expectedText: 'Fit your face in the oval' },
  '(app)/events/[id]/selfie-results': {
    url: `${url}/selfie-results`,
    responses,
    prepareAccount: (_account, { queryClient }) =>
      queryClient.setQueryData(matchKeys.getSelfieKey(EVENT.id), [MATCH]),
    expectedText: 'Your selfie has been discarded.',
  },
};
