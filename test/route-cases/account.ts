import { NEW_USER } from '../support/users';

export default {
  '+not-found': { url: '/no-such-screen', expectedText: 'Off course' },
  '(auth)/welcome': {
    url: '/welcome',
    user: null,
    responses: { 'GET /auth/providers': { items: [{ id: 'google', name: 'Google' }] } },
    expectedText: 'Google',
  },
  '(auth)/sign-in': { url: '/sign-in', user: null, expectedText: 'Send code' },
  '(auth)/verify-code': {
    url: '/verify-code?email=a@b.test',
    user: null,
    expectedText: /a@b\.test/,
  },
  'onboarding/name': {
    url: '/onboarding/name',
    user: NEW_USER,
    expectedText: 'What should we call you?',
  },
  'onboarding/role': { url: '/onboarding/role', user: NEW_USER, expectedText: 'I take photos' },
  '(app)/(tabs)/profile': { url: '/profile', expectedText: 'Test Runner' },
  '(app)/settings/index': { url: '/settings', expectedText: 'Kilometres' },
};
