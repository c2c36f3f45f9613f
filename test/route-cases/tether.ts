import { EVENT_RESPONSES } from '../support/events';
import { PHOTOGRAPHER } from '../support/users';

export default {
  '(app)/(tabs)/tether': {
    url: '/tether',
    user: PHOTOGRAPHER,
    responses: EVENT_RESPONSES,
    expectedText: 'Connect camera',
  },
};
