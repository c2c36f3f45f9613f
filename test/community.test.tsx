import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { postDrafts } from '@/lib/database/schema/post-drafts';
import { POST } from './support/community';
import { createErrorResponse, createPage } from './support/fake-api';
import { renderApp } from './support/render-app';
import { PHOTOGRAPHER, RUNNER } from './support/users';

describe('a like', () => {
  /** Returns a function that makes the pending like request fail. */
  async function renderFeedWithPendingLikes() {
    let releaseRequests;
    const release = new Promise((resolve) => (releaseRequests = resolve));
    const respond = () => release.then(() => createErrorResponse(500, 'internal_error'));
    await renderApp({
      url: '/community',
      responses: {
        'GET /feed': createPage([POST]),
        'PUT /posts/post/like': respond,
      },
    });
    return () => act(async () => releaseRequests());
  }

  it('shows before the server responds, and is rolled back when it fails', async () => {
    const failRequests = await renderFeedWithPendingLikes();

    fireEvent.press(await screen.findByLabelText('Like, 2 likes'));
    await screen.findByLabelText('Unlike, 3 likes');
    await failRequests();

    expect(await screen.findByLabelText('Like, 2 likes')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  function renderComposerWithImage(responses) {
    return renderApp({
      url: '/posts/new?imageUri=temporary:art.png',
      responses,
      prepareAccount: (_account, { services }) =>
        services.files.contents.set('temporary:art.png', Uint8Array.of(1)),
    });
  }

  it('uploads an image once across a failed send, and deletes its file after posting', async () => {
    let uploadCount = 0;
    const bodies = [];
    const { runtime, services } = await renderComposerWithImage({
      'POST /post-images': () => ({ id: `image-${++uploadCount}` }),
    });
    fireEvent.press(await screen.findByLabelText('Send post'));
    await screen.findByText('This is no longer available.');
    const { database } = await runtime.getAccount(RUNNER.id);
    const draft = await database.select().from(postDrafts).get();
    services.network.responses[`PUT /posts/${draft.id}`] = async (request) =>
      bodies.push(await request.json());

    fireEvent.press(screen.getByLabelText('Send post'));

    await screen.findByText('Posted');
    expect(bodies).toMatchObject([{ imageIds: ['image-1'] }]);
    expect(services.files.contents.size).toBe(0);
  });

  it('keeps text past the limit and names the limit', async () => {
    await renderApp({ url: '/posts/new' });

    fireEvent.changeText(await screen.findByLabelText('Post text'), '😀'.repeat(2001));

    expect(await screen.findByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  const OWN_KEY = `upload-1-${RUNNER.id}.jpg`;
  const OTHER_KEY = `upload-1-${PHOTOGRAPHER.id}.jpg`;

  async function requestDeletion(response) {
    const { services } = await renderApp({
      url: '/settings/delete-account',
      responses: { 'GET /earnings/balances': { items: [] }, 'POST /me/deletion': response },
      async prepareAccount(_account, runtime) {
        await runtime.getAccount(PHOTOGRAPHER.id);
        for (const key of [OWN_KEY, OTHER_KEY])
          await runtime.services.files.appendBytes(key, Uint8Array.of(1));
      },
    });
    fireEvent.press(await screen.findByText('Delete my account'));
    fireEvent.press(await screen.findByText('Delete for good'));
    return services;
  }

  it('removes its database and files, and leaves another account’s', async () => {
    const { files, sqlite } = await requestDeletion({});

    await waitFor(() => expect([...sqlite.databases.keys()]).toEqual([`${PHOTOGRAPHER.id}.db`]));
    expect(await files.listStoredKeys()).toEqual([OTHER_KEY]);
  });

  it('removes its database when the session is rejected after a lost response', async () => {
    const { network, sqlite } = await requestDeletion(() => Promise.reject(new TypeError()));
    await screen.findByText(/You're offline/);
    network.responses['POST /me/deletion'] = createErrorResponse(401, 'unauthenticated');

    fireEvent.press(screen.getByText('Delete for good'));

    await waitFor(() => expect([...sqlite.databases.keys()]).toEqual([`${PHOTOGRAPHER.id}.db`]));
  });

  it('removes nothing if the server fails', async () => {
    const { files, sqlite } = await requestDeletion(createErrorResponse(500, 'internal_error'));

    await screen.findByText('Something went wrong. Please try again.');
    expect(sqlite.databases.size).toBe(2);
    expect(await files.listStoredKeys()).toEqual([OWN_KEY, OTHER_KEY]);
  });
});
