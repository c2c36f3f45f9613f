import { callApi, createEmail } from './api';
import { expect } from './app';

/** Goes from Welcome to the code screen, and returns the code that was emailed. */
export async function requestCode(app, email = createEmail()) {
  await app.pressButton('Continue with email');
  await app.fillField('Email', ` ${email.toUpperCase()} `);
  await app.pressButton('Send code');
  await expect(app.getByText('Check your email')).toBeVisible();
  return (await callApi('GET', `/dev/sign-in-code?email=${email}`)).code;
}

/** Goes from Welcome through the emailed code and onboarding with a new account. */
export async function signUp(app, { displayName = 'Test Runner', roleTitle = 'I run' } = {}) {
  await app.fillField('Six-digit code', await requestCode(app));
  await app.fillField('Your name', displayName);
  await app.pressButton('Continue');
  await app.getByText(roleTitle).click();
  await app.pressButton('Get started');
}

export async function signOut(app) {
  await app.openTab('Profile');
  await app.pressButton('Sign out');
  await expect(app.getByText('Sign out?')).toBeVisible();
  await app.pressButton('Sign out');
}
