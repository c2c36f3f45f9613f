import { IBAN } from '../support/commerce.js';
import { EVENT_FIELDS } from '../support/factories.js';
import { RUN_FIELDS, RUN_TRACK } from '../support/runs.js';

/** A route that needs a session, and responds to an unrelated user with `status`. */
function expectStatus(status, buildRequest) {
  return { anonymousStatus: 401, unrelatedStatus: status, buildRequest };
}

function expectPublicStatus(status, buildRequest) {
  return { anonymousStatus: status, unrelatedStatus: status, buildRequest };
}

const sendBody = (body) => () => ({ body });
const sendQuery = (query) => () => ({ query });
const sendImage = ({ image }) => ({ body: image });

const TUS_HEADER = { 'tus-resumable': '1.0.0' };
const CLUB = { name: 'Another club', description: '' };
const DESTINATION = { type: 'bankAccount', accountHolder: 'A', accountNumber: IBAN, bankCode: '' };

/** These act on the caller's own data, or on what every signed-in user may see or do. */
const OPEN_OPERATIONS = {
  200: `listAlerts searchClubs listJoinedClubs getClub listClubMembers listComments getPhoto
    listBalances listEventTotals searchEvents listEventCities listCurrencies listPhotographerEvents
    getEvent getEventCover listGoals listNotifications getUnreadCount getNotificationPreferences
    listOrders searchPeople getPublicProfile listFollowers listFollowing listBlockedPeople
    getPhotoPreview getPhotoThumbnail listFeed listPersonPosts listClubPosts getPost listPresets
    listPurchasedEvents listEventPurchases listRunChanges listPlans getCurrentUser deleteAvatar
    getAvatar listWithdrawals`,
  204: `signOut joinChallenge leaveChallenge joinClub leaveClub followPerson unfollowPerson
    blockPerson unblockPerson likePost unlikePost`,
};

/** What each route does for a caller with no token, and for a user who does not own the resource. */
export const EXPECTATIONS = {
  ...Object.fromEntries(
    Object.entries(OPEN_OPERATIONS).flatMap(([status, names]) =>
      names.split(/\s+/).map((name) => [name, expectStatus(Number(status))]),
    ),
  ),

  // Public
  getHealth: expectPublicStatus(200),
  getEventLinkPage: expectPublicStatus(200),
  getDeletionStatus: expectPublicStatus(200),
  listIdentityProviders: expectPublicStatus(200),
  requestSignInCode: expectPublicStatus(204, sendBody({ email: 'a@splitframe.test' })),
  verifySignInCode: expectPublicStatus(400, ({ owner }) => ({
    body: { email: owner.email, code: '123456' },
  })),
  startAuthorization: expectPublicStatus(
    404,
    sendQuery({
      redirect_uri: 'splitframe://auth-callback',
      state: 'a',
      code_challenge: 'A'.repeat(43),
      code_challenge_method: 'S256',
    }),
  ),
  completeAuthorization: expectPublicStatus(404, sendQuery({ state: 'a' })),
  completeFormPostAuthorization: expectPublicStatus(404, sendBody('state=a')),
  redeemExchangeCode: expectPublicStatus(400, sendBody({ code: 'a', codeVerifier: 'a' })),
  receivePaymentWebhook: expectPublicStatus(403, sendBody('{}')),

  // Open to every user, with input
  updateCurrentUser: expectStatus(200, sendBody({ displayName: 'A', units: 'km' })),
  deleteAccount: expectStatus(204, sendBody({ destination: DESTINATION })),
  setAvatar: expectStatus(200, sendImage),
  createEvent: expectStatus(201, sendBody(EVENT_FIELDS)),
  searchPhotosByBib: expectStatus(200, sendQuery({ bib: '77' })),
  searchPhotosBySelfie: expectStatus(422, sendImage),
  listPhotoStatuses: expectStatus(200, ({ ids }) => ({ body: { ids: [ids.photos] } })),
  requestPhotoRemoval: expectStatus(204, sendBody({ reason: 'A' })),
  createAlert: expectStatus(201, ({ ids }) => ({ body: { eventId: ids.events, bib: '77' } })),
  markNotificationsRead: expectStatus(200, sendBody({})),
  registerPushToken: expectStatus(204, sendBody({ token: 'a', platform: 'ios' })),
  updateNotificationPreferences: expectStatus(200, sendBody({})),
  quotePhotos: expectStatus(200, ({ ids }) => ({ body: { photoIds: [ids.photos] } })),
  startCheckout: expectStatus(201, ({ ids }) => ({
    body: { photoIds: [ids.photos], currency: 'EUR', expectedTotalCents: 10_000 },
  })),
  purchasePlan: expectStatus(
    200,
    sendBody({ plan: 'yearly', withTrial: false, receipt: 'test-receipt' }),
  ),
  restorePurchases: expectStatus(200, sendBody({ receipt: 'test-receipt' })),
  listDayTotals: expectStatus(200, sendQuery({ currency: 'EUR', timeZone: 'UTC' })),
  listSales: expectStatus(200, sendQuery({ currency: 'EUR' })),
  importPreset: expectStatus(201, ({ presetFile }) => ({
    query: { filename: 'a.xmp' },
    body: presetFile,
  })),
  createClub: expectStatus(201, sendBody(CLUB)),
  uploadPostImage: expectStatus(201, sendImage),
  reportContent: expectStatus(204, ({ ids }) => ({
    body: { contentType: 'post', contentId: ids.posts, reason: 'spam' },
  })),
  saveGoal: expectStatus(204, sendBody({ metric: 'runs', target: 3 })),
  listChallenges: expectStatus(200, sendQuery({ month: '2026-10' })),
  getTerritory: expectStatus(200, sendQuery({ month: '2026-10' })),
  listTerritoryShapes: expectStatus(
    200,
    sendQuery({ month: '2026-10', south: -28, north: -27, west: 152, east: 154 }),
  ),
  listWorkoutStarts: expectStatus(200, sendQuery({ fromDate: '2026-10-05' })),
  saveWorkoutStart: expectStatus(204, sendBody({ localDate: '2026-10-05' })),

  // The owner's events and photos
  updateEvent: expectStatus(403, sendBody({ name: 'Renamed', pricePerPhotoCents: 10_000 })),
  setEventCover: expectStatus(403, sendImage),
  getTeam: expectStatus(403),
  joinEvent: expectStatus(422, sendBody({ code: 'ABCD1234' })),
  removeTeamMember: expectStatus(403),
  listGalleryPhotos: expectStatus(403),
  getGalleryRendition: expectStatus(404),
  correctPhoto: expectStatus(403, sendBody({ bibs: ['1'] })),
  deletePhoto: expectStatus(403),
  createUpload: expectStatus(403, () => ({
    header: { ...TUS_HEADER, 'upload-length': '1', 'upload-metadata': 'filename YQ==' },
  })),
  getUploadOffset: expectStatus(404, () => ({ header: TUS_HEADER })),
  appendUploadChunk: expectStatus(404, () => ({
    header: { ...TUS_HEADER, 'upload-offset': '0' },
    body: 'a',
  })),
  renamePreset: expectStatus(404, sendBody({ name: 'Renamed' })),
  deletePreset: expectStatus(404),
  getPresetPreview: expectStatus(404),

  // The owner's money
  getOrder: expectStatus(404),
  cancelOrder: expectStatus(404),
  getPurchaseOriginal: expectStatus(404),
  getPurchaseRendition: expectStatus(404),
  requestWithdrawal: expectStatus(409, ({ ids }) => ({
    body: { id: ids.withdrawals, amountCents: 5000, currency: 'EUR', destination: DESTINATION },
  })),

  // The owner's alerts, runs and posts. A deletion is idempotent, so some respond 204 and do nothing.
  updateAlert: expectStatus(404, sendBody({ isActive: false })),
  deleteAlert: expectStatus(204),
  saveRun: expectStatus(403, sendBody({ ...RUN_FIELDS, ...RUN_TRACK, title: 'Renamed' })),
  updateRunText: expectStatus(404, sendBody({ title: 'Renamed', notes: '' })),
  deleteRun: expectStatus(204),
  listRunArt: expectStatus(200),
  saveRunArt: expectStatus(404, ({ artQuery, image }) => ({ query: artQuery, body: image })),
  deleteRunArt: expectStatus(204),
  getRunArtImage: expectStatus(404),
  savePost: expectStatus(403, sendBody({ text: 'Replaced' })),
  deletePost: expectStatus(403),
  getPostImage: expectStatus(404),
  saveComment: expectStatus(403, ({ ids }) => ({ body: { postId: ids.posts, text: 'Replaced' } })),
  deleteComment: expectStatus(403),
  updateClub: expectStatus(403, sendBody(CLUB)),
  deleteClub: expectStatus(403),
};
