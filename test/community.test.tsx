import { act, fireEvent, screen } from 'expo-router/testing-library';
import { postDrafts } from '@/lib/database/schema/post-drafts';
import { POST } from './support/community';
import { createErrorResponse, createPage } from './support/fake-api';
import { renderApp } from './support/render-app';
import { RUNNER } from './support/users';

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
