import { PHOTOGRAPHER } from '../support/users';

export default {
  '(app)/(tabs)/my-events': {
    url: '/my-events',
    user: PHOTOGRAPHER,
    expectedText: 'No events yet',
  },
};
