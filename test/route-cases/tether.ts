import { EVENT_RESPONSES } from '../support/events';
import { PHOTOGRAPHER } from '../support/users';

export default {
  '(app)/(tabs)/tether': {
    url: '/tether',
    user: PHOTOGRAPHER,
    responses: EVENT_RESPONSES,
    expectedText: 'Connect camera',
  },
  '(app)/photographer/progress': {
    url: '/photographer/progress',
    user: { ...PHOTOGRAPHER, roles: ['runner', 'photographer'] },
    responses: EVENT_RESPONSES,
    expectedText: 'Connect camera',
  },
};
