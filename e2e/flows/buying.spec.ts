import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { callApi, createSession } from '../support/api';
import { expect, test } from '../support/app';
import { buyPhotos, createShop, setSubscription } from '../support/commerce';

async function openFilledCart(app) {
  const shop = await createShop();
  await app.launchSignedIn(shop.resultsPath);
  await app.pressButton('Select all');
  await app.pressButton('View cart');
  await expect(app.getByRole('button', 'Check out')).toBeVisible();
  return shop;
}

/** Returns a checksum of each image's decoded pixels, sorted. */
async function hashPixels(images) {
  const pixelBuffers = await Promise.all(images.map((image) => sharp(image).raw().toBuffer()));
  return pixelBuffers.map((pixels) => createHash('sha256').update(pixels).digest('hex')).sort();
}

test('acceptance check 12: paying for 2 photos unlocks their downloads and records 2 pending sales', async ({
  app,
  page,
}) => {
  const { photographer, files } = await openFilledCart(app);
  const downloads = [];
  page.on('download', async (download) => downloads.push(await readFile(await download.path())));

  await app.pressButton('Check out');
  await app.pressButton('Pay €18.00');
  await app.pressButton('View my photos');
  await app.pressButton('Save all 2');

  await expect.poll(() => downloads.length).toBe(2);
  expect(await hashPixels(downloads)).toEqual(await hashPixels(files.map(({ buffer }) => buffer)));
  await app.launchApp('/earnings', { session: photographer });
  await app.pressButton('See all sales');
  await expect(app.getByText('Pending')).toHaveCount(2);
  await expect(app.getByText('€7.20')).toHaveCount(2);
});

test('buying: the cart survives a restart and shows what has changed', async ({ app, page }) => {
  const {
    photographer: { token },
    event,
    photoIds,
  } = await openFilledCart(app);
  await callApi('PATCH', `/events/${event.id}`, { token, body: { pricePerPhotoCents: 1100 } });
  await callApi('DELETE', `/photos/${photoIds[0]}`, { token });

  await page.reload();

  await expect(app.getByText('Was €9.00')).toBeVisible();
  await expect(app.getByText(/^1 photo is no longer on sale/)).toBeVisible();
});

test('buying: a declined payment keeps the cart', async ({ app }) => {
  await openFilledCart(app);
  await app.pressButton('Check out');

  await app.pressButton('Decline');

  await expect(app.getByText('Payment declined')).toBeVisible();
  await app.pressButton('Back to cart');
  await expect(app.getByText('€18.00')).toBeVisible();
});

test('buying: a delayed confirmation turns a pending order into a receipt', async ({ app }) => {
  await openFilledCart(app);
  await app.pressButton('Check out');

  await app.pressButton('Pay, confirmed late');

  await expect(app.getByText('Confirming your payment')).toBeVisible();
  await expect(app.getByText('All yours')).toBeVisible({ timeout: 40_000 });
});

test('buying: an owned photo is marked and cannot be selected', async ({ app }) => {
  const { photoIds, resultsPath } = await createShop();
  const session = await createSession();
  await buyPhotos([photoIds[0]], { session });

  await app.launchApp(resultsPath, { session });

  await expect(app.getByText('Owned')).toHaveCount(1);
  await expect(app.getByRole('checkbox')).toHaveCount(1);
});

test('subscription: a first-time subscriber gets a trial', async ({ app }) => {
  await app.launchSignedIn('/subscription');

  await app.pressButton('Start free trial');

  await expect(app.getByText(/^Your first payment is on/)).toBeVisible();
});

test('subscription: a former subscriber subscribes without a trial', async ({ app }) => {
  await app.launchApp('/subscription', {
    session: await setSubscription(await createSession(), 'expired'),
  });

  await app.pressButton('Subscribe');

  await expect(app.getByText(/^Renews on/)).toBeVisible();
});
