import { fillCart, COMMERCE_RESPONSES as responses } from '../support/commerce';
import { EVENT } from '../support/events';

export default {
  '(app)/cart': { url: '/cart', responses, prepareAccount: fillCart, expectedText: 'Check out' },
  '(app)/orders/index': { url: '/orders', responses, expectedText: 'Paid' },
  '(app)/orders/[id]': { url: '/orders/order', responses, expectedText: 'View my photos' },
  '(app)/purchases/index': { url: '/purchases', responses, expectedText: EVENT.name },
  '(app)/purchases/[eventId]': {
    url: `/purchases/${EVENT.id}`,
    responses,
    expectedText: 'Save to gallery',
  },
  '(app)/subscription': { url: '/subscription', responses, expectedText: 'Start free trial' },
};
