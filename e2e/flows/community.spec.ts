import { callApi, createSession } from '../support/api';
import { expect, test } from '../support/app';
import {
  createClub,
  createFollowedPost,
  createPost,
  createUniqueName,
  listFeed,
} from '../support/community';
import { drawRacePhoto, pickFiles } from '../support/events';
import { getByLabel, recordRun } from '../support/runs';

test('community: a second press on the tab scrolls the feed to its top', async ({ app }) => {
  await app.launchSignedIn('/community', { email: 'runner@splitframe.test' });
  await app.getByText('Riverside long run').hover();
  await app.page.mouse.wheel(0, 900);
  await expect(app.getByRole('button', 'All clubs')).not.toBeInViewport();

  await app.openTab('Community');

  await expect(app.getByRole('button', 'All clubs')).toBeInViewport();
});

test('community: an empty feed leads to a runner, who is followed and told', async ({ app }) => {
  const displayName = createUniqueName('Zürich Runner');
  const author = await createSession({ displayName });
  await createPost(author, { text: 'Hill repeats done' });
  await app.launchSignedIn('/community', { displayName: 'Test Reader' });

  await app.pressButton('Find runners');
  await app.fillField('Search by name', displayName.replace('Zürich', 'zurich'));
  await app.pressButton(`Follow ${displayName}`);
  await app.pressButton('Back');

  await expect(app.getByText('Hill repeats done')).toBeVisible();
  await app.launchApp('/notifications', { session: author });
  await app.getByText('Test Reader started following you.').click();
  await expect(app.getByText('Follows you')).toBeVisible();
});

test('community: a run recorded offline is posted from its summary and reaches a follower', async ({
  app,
}) => {
  const { author, reader } = await createFollowedPost();
  await app.launchApp('/', { session: author });
  await expect(app.getByText('No runs yet')).toBeVisible();
  await app.setControls({ isAirplaneMode: true });
  await recordRun(app);

  await app.pressButton('Post');
  await app.fillField('Post text', 'Steady five');
  await app.pressButton('Send post');
  await expect(app.getByText("You're offline. Check your connection and try again.")).toBeVisible();
  await app.setControls({ isAirplaneMode: false });
  await app.pressButton('Send post');
  await expect(app.getByText('Posted')).toBeVisible();

  await app.launchApp('/community', { session: reader });
  await expect(app.getByText('Steady five')).toBeVisible();
  await expect(getByLabel(app, /^Distance: 5\.\d\d km$/)).toBeVisible();
  await expect(app.getByRole('img', 'Route, without its start and finish')).toBeVisible();
});

test('community: a draft with photos survives a failed send and a restart', async ({ app }) => {
  const session = await app.launchSignedIn('/posts/new');
  await app.fillField('Post text', 'Race day');
  await pickFiles(app, 'Add photos', [await drawRacePhoto('11'), await drawRacePhoto('12')]);
  await app.failRequests('/posts/*');
  await app.pressButton('Send post');
  await expect(app.getByText('Something went wrong. Please try again.')).toBeVisible();
  await app.restoreRequests();

  await app.launchApp('/community', { session });
  await app.pressButton('New post');
  await app.pressButton('Send post');

  await expect(app.getByRole('button', 'Photo 2 of 2')).toBeVisible();
  expect(await listFeed(session)).toMatchObject([{ text: 'Race day' }]);
  await app.pressButton('New post');
  await expect(getByLabel(app, 'Post text')).toHaveValue('');
});

test('community: a like and a comment reach the author', async ({ app }) => {
  const { author, reader } = await createFollowedPost();
  await app.launchApp('/community', { session: reader });

  await app.pressButton('Like, 0 likes');
  await app.pressButton('Comment, 0 comments');
  await app.fillField('Add a comment', 'Strong finish');
  await app.pressButton('Send comment');
  await expect(app.getByRole('button', 'Comment, 1 comment')).toBeVisible();

  await app.launchApp('/notifications', { session: author });
  await app.getByText('Test Reader commented on your post').click();
  await expect(app.getByRole('button', 'Like, 1 like')).toBeVisible();
  await expect(app.getByText('Strong finish')).toBeVisible();
});

test('community: a reported post is hidden for the reporter alone', async ({ app }) => {
  const { author, reader } = await createFollowedPost();
  await app.launchApp('/community', { session: reader });

  await app.pressButton('Options for post by Test Author');
  await app.pressButton('Report post');
  await app.getByText('Spam or a scam').click();
  await app.pressButton('Send report');

  await expect(app.getByText('No posts yet')).toBeVisible();
  expect(await listFeed(reader)).toEqual([]);
  expect(await listFeed(author)).toHaveLength(1);
});

test('community: an author deletes an open post and returns to the feed', async ({ app }) => {
  const { author, reader } = await createFollowedPost();
  await app.launchApp('/community', { session: author });
  await app.getByText('Easy miles').click();
  await expect(app.getByText('Comments')).toBeVisible();

  await app.pressButton('Options for post by Test Author');
  await app.pressButton('Delete post');
  await app.pressButton('Delete');

  await expect(app.getByText('No posts yet')).toBeVisible();
  expect(await listFeed(reader)).toEqual([]);
});

test('community: a blocked runner leaves the feed and is unblocked in Settings', async ({
  app,
}) => {
  const { reader } = await createFollowedPost();
  await app.launchApp('/community', { session: reader });

  await app.pressButton('Options for post by Test Author');
  await app.pressButton('Block Test Author');
  await app.pressButton('Block');
  await expect(app.getByText('No posts yet')).toBeVisible();

  await app.launchApp('/settings', { session: reader });
  await app.pressButton('Blocked people');
  await app.pressButton('Unblock Test Author');
  await expect(app.getByText('Nobody is blocked')).toBeVisible();
});

test('community: one runner creates a club, and another joins it and posts', async ({ app }) => {
  const clubName = createUniqueName('Test Club');
  const owner = await app.launchSignedIn('/discover?list=clubs');
  await app.pressButton('Create a club');
  await app.fillField('Club name', clubName);
  await app.pressButton('Create club');
  await expect(app.getByRole('heading', clubName)).toBeVisible();

  await app.launchSignedIn('/community');
  await app.pressButton('Find a club');
  await app.fillField('Search by name', clubName);
  await app.getByText(clubName).click();
  await expect(app.getByText('Join the club to write the first one.')).toBeVisible();
  await app.pressButton(`Join ${clubName}`);
  await app.pressButton('Post in club');
  await app.fillField('Post text', 'Who is running on Sunday?');
  await app.pressButton('Send post');
  await expect(app.getByText('Posted')).toBeVisible();

  await app.launchApp('/community', { session: owner });
  await expect(app.getByText('Who is running on Sunday?')).toBeVisible();
});

test('community: an owner renames a club, then deletes it', async ({ app }) => {
  const session = await createSession();
  await createClub(session, 'Test Club');
  await app.launchApp('/community', { session });
  await app.pressButton('Test Club');

  await app.pressButton('Manage club');
  await app.pressButton('Edit club');
  await app.fillField('Club name', 'Renamed Club');
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Renamed Club')).toBeVisible();
  await app.pressButton('Manage club');
  await app.pressButton('Delete club');
  await app.pressButton('Delete');

  await expect(app.getByRole('heading', 'Community')).toBeVisible();
  await expect(app.getByText('Renamed Club')).toHaveCount(0);
});

test('community: emoji, right-to-left text and markup stay text', async ({ app }) => {
  const displayName = createUniqueName('<b>عداء</b> 🦊 100%_');
  const text = '<img src=x> **שלום** &amp; 🏃🏽‍♀️ 50% _';
  const { reader } = await createFollowedPost({ displayName, text });
  await app.launchApp('/discover', { session: reader });

  await app.fillField('Search by name', displayName);
  await expect(app.getByRole('button', /^(Follow|Unfollow) /)).toHaveCount(1);
  await app.getByText(displayName).click();

  await expect(app.getByRole('heading', displayName)).toBeVisible();
  await expect(app.getByText(text)).toBeVisible();
});

test('community: a new profile photo appears on the author’s posts', async ({ app }) => {
  const { author, reader } = await createFollowedPost();
  await app.launchApp('/profile', { session: author });

  await app.pressButton('Change profile photo');
  await pickFiles(app, 'Choose a photo', [await drawRacePhoto('11')]);

  await expect
    .poll(async () => (await listFeed(reader))[0].author.avatarUrl)
    .toEqual(expect.stringContaining('/avatars/'));
});

test('community: a notification type is turned off in Settings', async ({ app }) => {
  const { token } = await app.launchSignedIn('/settings');

  await app.getByRole('switch', 'New followers').click();

  await expect
    .poll(() => callApi('GET', '/me/notification-preferences', { token }))
    .toMatchObject({ follow: false, comment: true });
});
