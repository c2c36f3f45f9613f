import { expect, it } from 'vitest';
import { TEST_ENVIRONMENT } from '../test/support/test-server.js';
import { configSchema, parseEnvironment } from './config.js';

it.each([
  ['DATABASE_URL', undefined],
  ['URL_SIGNING_KEY', 'abcd'],
  ['SMTP_URL', 'https://mail.splitframe.test'],
  ['OIDC_PROVIDERS', '[{'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseEnvironment(configSchema, { ...TEST_ENVIRONMENT, [name]: value })).toThrow(
    name,
  );
});
