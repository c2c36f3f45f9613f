import { uploads } from '@/lib/database/schema/uploads';
import { EVENT, EVENT_RESPONSES, PHOTO } from '../support/events';
import { PHOTOGRAPHER } from '../support/users';

const options = { user: PHOTOGRAPHER, responses: EVENT_RESPONSES };
const url = `/photographer/events/${EVENT.id}`;

export default {
  '(app)/(tabs)/my-events': { ...options, url: '/my-events', expectedText: EVENT.name },
  '(app)/photographer/events/new': {
    ...options,
    url: '/photographer/events/new',
    expectedText: 'Create event',
  },
  '(app)/photographer/events/[id]/index': { ...options, url, expectedText: '1234' },
  '(app)/photographer/events/[id]/team': {
    ...options,
    url: `${url}/team`,
    expectedText: 'ABCD-1234',
  },
  '(app)/photographer/events/[id]/edit': {
    ...options,
    url: `${url}/edit`,
    expectedText: 'Close event',
  },
  '(app)/photographer/events/[id]/uploads': {
    ...options,
    url: `${url}/uploads`,
    prepareAccount: ({ database }) =>
      database.insert(uploads).values({
        eventId: EVENT.id,
        filename: 'IMG_0002.jpg',
        fileKey: 'file',
        sizeBytes: 1,
        status: 'failed',
      }),
    expectedText: 'IMG_0002.jpg',
  },
  '(app)/photographer/photos/[id]': {
    ...options,
    url: `/photographer/photos/${PHOTO.id}`,
    expectedText: 'Hide from runners',
  },
  '(app)/removal-requests/new': {
    ...options,
    url: `/removal-requests/new?photoId=${PHOTO.id}`,
    expectedText: 'Request removal',
  },
};
