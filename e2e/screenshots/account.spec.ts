import { expect, test } from '../support/app';
import { requestCode } from '../support/sign-in';

test('account: sign-in and onboarding', async ({ app }) => {
  await app.launchApp('/');
  await expect(app.getByText('Google')).toBeVisible();
  await app.captureScreen('account-welcome');

  await app.pressButton('Continue with email');
  await app.fillField('Email', 'runner@');
  await app.pressButton('Send code');
  await app.captureScreen('account-email-invalid');
  await app.pressButton('Back');

  const code = await requestCode(app);
  await app.fillField('Six-digit code', code === '481516' ? '481517' : '481516');
  await expect(app.getByText(/^Wrong or expired code/)).toBeVisible();
  await app.captureScreen('account-code-wrong');

  await app.fillField('Six-digit code', code);
  await app.fillField('Your name', 'Weekend Runner');
  await app.captureScreen('account-name');

  await app.pressButton('Continue');
  await expect(app.getByText('I run')).toBeVisible();
  await app.captureScreen('account-role');
});

test('account: profile and settings', async ({ app }) => {
  await app.launchSignedIn('/profile', {
    displayName: 'Ultramarathon Runner With A Very Long Display Name',
  });
  await expect(app.getByText('Sign out')).toBeVisible();
  await app.captureScreen('account-profile');

  await app.pressButton('Change profile photo');
  await app.captureScreen('account-avatar');
  await app.pressButton('Close');

  await app.pressButton('Edit name');
  await app.captureScreen('account-edit-name');
  await app.pressButton('Close');

  await app.getByRole('radio', 'Photographer').click();
  await expect(app.getByRole('tab', 'Tether')).toBeVisible();
  await app.captureScreen('account-profile-photographer');

  await app.pressButton('Sign out');
  await app.captureScreen('account-sign-out');
  await app.pressButton('Cancel');

  await app.pressButton('Settings');
  await app.setControls({ isAirplaneMode: true });
  await app.captureScreen('account-settings-offline');
});

test('account: expired session and unknown link', async ({ app }) => {
  await app.failRequests('/me', { status: 401, code: 'unauthenticated' });
  await app.launchSignedIn('/');
  await expect(app.getByText(/^Your session has ended/)).toBeVisible();
  await app.captureScreen('account-session-expired');

  await app.launchApp('/no-such-screen');
  await expect(app.getByText('Off course')).toBeVisible();
  await app.captureScreen('account-unknown-link');
});
