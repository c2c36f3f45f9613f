import { createPage } from './fake-api';

export const EVENT = {
  id: '00000000-0000-4000-8000-0000000000e1',
  name: 'Harbour Half Marathon',
  date: '2026-10-04',
  city: 'Lisbon',
  timeZone: 'Europe/Lisbon',
  pricePerPhotoCents: 900,
  currency: 'EUR',
  isCurrencyLocked: false,
  status: 'open',
  coverUrl: '/cover?signature=a',
  photoCount: 1200,
  membership: 'owner',
};

export const PREVIEW = {
  id: '00000000-0000-4000-8000-0000000000f1',
  eventId: EVENT.id,
  takenAt: '2026-10-04T08:30:00.000Z',
  width: 6000,
  height: 4000,
  thumbnailUrl: '/thumbnail?signature=a',
  previewUrl: '/preview?signature=a',
  thumbhash: 'HBkSHYSIeHiPiHh8eJd4eTN0EEQG',
  photographerName: 'Test Photographer',
};

export const MATCH = { ...PREVIEW, matchType: 'bib' };

export const PHOTO = {
  id: PREVIEW.id,
  eventId: EVENT.id,
  status: 'onSale',
  failureReason: null,
  duplicateOfPhotoId: null,
  preview: PREVIEW,
  bibs: ['1234'],
  filename: 'IMG_0001.jpg',
  isOwn: true,
  isHidden: false,
  isHiddenByCaller: false,
};

export const EVENT_RESPONSES = {
  'GET /alerts': createPage([]),
  'GET /currencies': { items: [{ code: 'EUR', name: 'Euro' }] },
  'GET /event-cities': { items: [EVENT.city] },
  'GET /events': createPage([EVENT]),
  'GET /me/events': createPage([EVENT]),
  [`GET /events/${EVENT.id}`]: EVENT,
  [`GET /events/${EVENT.id}/gallery`]: createPage([PHOTO]),
  [`GET /events/${EVENT.id}/photos`]: createPage([MATCH]),
  [`GET /events/${EVENT.id}/team`]: {
    joinCode: 'ABCD1234',
    members: [{ userId: 'member', displayName: 'Second Shooter', isOwner: false, photoCount: 3 }],
  },
  [`GET /photos/${PHOTO.id}`]: PHOTO,
};
