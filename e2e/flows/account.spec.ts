import { callApi } from '../support/api';
import { expect, test } from '../support/app';
import { requestCode, signOut, signUp } from '../support/sign-in';

test('account: a new user signs up by email and switches mode', async ({ app }) => {
  await app.launchApp('/');
  await signUp(app);

  await app.openTab('Profile');
  await app.getByRole('radio', 'Photographer').click();

  await expect(app.getByRole('tab', 'My events')).toBeVisible();
});

test('account: a wrong code is explained', async ({ app }) => {
  await app.launchApp('/');
  const code = await requestCode(app);

  await app.fillField('Six-digit code', code === '000000' ? '000001' : '000000');

  await expect(app.getByText(/^Wrong or expired code/)).toBeVisible();
});

test('account: social sign-in goes through the provider and back', async ({ app }) => {
  await app.launchApp('/');

  await app.pressButton('Continue with Google');

  await expect(app.getByText('What should we call you?')).toBeVisible();
});

test('account: a test login signs in with one tap', async ({ app }) => {
  await app.launchApp('/', { controls: { isDevUiHidden: false } });
  await app.pressButton('Test logins');

  await app.getByText('Race Photographer').click();

  await expect(app.getByRole('heading', 'My events')).toBeVisible();
});

test('account: sign-out ends the session on the server', async ({ app }) => {
  const { token } = await app.launchSignedIn('/');

  await signOut(app);

  await expect(app.getByText('Continue with email')).toBeVisible();
  await expect.poll(() => callApi('GET', '/me', { token }).catch(String)).toContain('401');
});
