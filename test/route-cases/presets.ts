import { SUBSCRIPTION } from '../support/commerce';
import { PHOTOGRAPHER } from '../support/users';

const preview = { beforeUrl: '/before', afterUrl: '/after', width: 6000, height: 4000 };

const options = {
  user: { ...PHOTOGRAPHER, subscription: SUBSCRIPTION },
  responses: {
    'GET /presets': {
      items: [{ id: 'preset', name: 'Golden hour', ignoredSettings: ['Grain'], preview }],
    },
  },
};

export default {
  '(app)/photographer/presets/index': {
    ...options,
    url: '/photographer/presets',
    expectedText: 'Golden hour',
  },
  '(app)/photographer/presets/[id]': {
    ...options,
    url: '/photographer/presets/preset',
    expectedText: 'Grain',
  },
};
