import { PHOTOGRAPHER } from '../support/users';

export default {
  '(app)/(tabs)/tether': {
    url: '/tether',
    user: PHOTOGRAPHER,
    expectedText: 'No camera connected',
  },
};
