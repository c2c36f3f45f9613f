import { EVENT } from '../support/events';
import { createPage } from '../support/fake-api';

const ALERT = {
  id: 'alert',
  eventId: EVENT.id,
  eventName: EVENT.name,
  eventDate: EVENT.date,
  bib: '77',
  isActive: true,
};

const NOTIFICATION = {
  id: 'notification',
  type: 'bibAlert',
  title: '1 new photo of bib 77',
  body: EVENT.name,
  path: '/',
  isRead: false,
  createdAt: '2026-10-04T09:00:00.000Z',
};

export default {
  '(app)/alerts': {
    url: '/alerts',
    responses: { 'GET /alerts': createPage([ALERT]) },
    expectedText: 'Bib 77',
  },
  '(app)/notifications': {
    url: '/notifications',
    responses: { 'GET /notifications': createPage([NOTIFICATION]) },
    expectedText: NOTIFICATION.title,
  },
};
