import { callApi } from '../support/api';
import { expect, test } from '../support/app';
import { buyPhotos, createShop } from '../support/commerce';
import { createFollowedPost, listFeed } from '../support/community';

test('account deletion: a runner is signed out, and their posts leave other feeds', async ({
  app,
}) => {
  const { author, reader } = await createFollowedPost();
  await app.launchApp('/settings', { session: author });

  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');

  await expect(app.getByText('Your account has been deleted')).toBeVisible();
  await expect(app.getByRole('button', 'Continue with email')).toBeVisible();
  expect(await listFeed(reader)).toEqual([]);
});

test('account deletion: a photographer who is owed money must say where it goes', async ({
  app,
}) => {
  const { photographer, photoIds } = await createShop({ photoCount: 1 });
  await buyPhotos(photoIds);
  await app.launchApp('/settings/delete-account', { session: photographer });

  await app.pressButton('Delete my account');
  await expect(app.getByText("Enter the account holder's name.")).toBeInViewport();
  await app.fillField('Account holder', 'Test Photographer');
  await app.fillField('IBAN or account number', 'GB82 WEST 1234 5698 7654 32');
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');

  await expect(app.getByText('Your account has been deleted')).toBeVisible();
  await expect(callApi('GET', '/me', { token: photographer.token })).rejects.toThrow('401');
});
