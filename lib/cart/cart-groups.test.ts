import { buildCartGroups } from './cart-groups';

function createItem(photoId, priceCents, currency = 'EUR') {
  return { photoId, photo: { id: photoId }, priceCents, currency };
}

it('splits a mixed cart into one group for each currency', () => {
  const items = [createItem('a', 900), createItem('b', 650, 'GBP'), createItem('c', 1200)];

  expect(buildCartGroups(items, items)).toMatchObject([
    { currency: 'EUR', totalCents: 2100 },
    { currency: 'GBP', totalCents: 650 },
  ]);
});

it('totals the server’s price and keeps the one that the user saw', () => {
  const [group] = buildCartGroups([createItem('a', 900)], [createItem('a', 1200)]);

  expect(group).toMatchObject({
    totalCents: 1200,
    lines: [{ previousPrice: { priceCents: 900 } }],
  });
});

it('omits a photo that left the cart after the quote', () => {
  expect(buildCartGroups([], [createItem('a', 900)])).toEqual([]);
});
