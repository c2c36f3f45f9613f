import { PHOTOGRAPHER } from '../support/users';

export default {
  '(app)/(tabs)/earnings': { url: '/earnings', user: PHOTOGRAPHER, expectedText: 'No sales yet' },
};
