import { createSession } from '../support/api';
import { expect, test } from '../support/app';
import { createClub, createFollowedPost } from '../support/community';
import { drawRacePhoto, pickFiles } from '../support/events';
import { captureQueryStates } from '../support/query-states';

const SEEDED_RUNNER = { email: 'runner@splitframe.test' };

async function captureWhenVisible(app, text, name) {
  await expect(app.getByText(text).first()).toBeVisible();
  await app.captureScreen(`community-${name}`);
}

async function captureScrolled(app, distance, name) {
  await app.page.mouse.move(180, 400);
  await app.page.mouse.wheel(0, distance);
  await app.captureScreen(`community-${name}`);
}

test('community: feed, post and person', async ({ app }) => {
  await app.launchSignedIn('/community', SEEDED_RUNNER);
  await captureWhenVisible(app, 'Riverside long run', 'feed');
  await app.getByText('Riverside long run').click();
  await captureWhenVisible(app, 'One day I will run this far.', 'post');
  await app.pressButton('Options for post by Marathon Pacer');
  await captureWhenVisible(app, 'Report post', 'post-menu');
  await app.pressButton('Report post');
  await app.getByText('Spam or a scam').click();
  await app.captureScreen('community-report');
  await app.pressButton('Close');
  await captureScrolled(app, 2000, 'post-comments');
  await app.getByText('Marathon Pacer').click();
  await captureWhenVisible(app, 'Follows you', 'person');
  await app.pressButton(/^Followers/);
  await captureWhenVisible(app, 'Track Coach', 'followers');

  await app.launchSignedIn('/community', SEEDED_RUNNER);
  await expect(app.getByText('Ridge loop')).toBeVisible();
  await captureScrolled(app, 620, 'feed-photos');
  await captureScrolled(app, 660, 'feed-photo');
  await app.pressButton('Photo 1 of 1');
  await expect(app.getByRole('button', 'Close photo')).toBeVisible();
  await app.captureScreen('community-viewer');
});

test('community: search and clubs', async ({ app }) => {
  await app.launchSignedIn('/community');
  await captureWhenVisible(app, 'No posts yet', 'feed-empty');
  await app.pressButton('Find runners');
  await captureWhenVisible(app, 'Night Runner', 'search-runners');
  await app.getByRole('radio', 'Clubs').click();
  await captureWhenVisible(app, 'Harbour Harriers', 'search-clubs');
  await app.getByText('Harbour Harriers').click();
  await captureWhenVisible(app, 'Beginner Runner', 'club');
  await app.getByText('6 members').click();
  await captureWhenVisible(app, 'Club owner', 'club-members');

  await app.launchSignedIn('/discover?list=clubs');
  await app.fillField('Search by name', 'No such club');
  await captureWhenVisible(app, 'No clubs found', 'search-empty');
  await app.pressButton('Create a club');
  await app.pressButton('Create club');
  await captureWhenVisible(app, 'Give your club a name.', 'club-new');
});

test('community: managing a club', async ({ app }) => {
  const session = await createSession();
  const club = await createClub(session, 'Thursday Morning Hill Repeats And Coffee Running Club');
  await app.launchApp(`/clubs/${club.id}`, { session });
  await captureWhenVisible(app, 'No posts yet', 'club-own');
  await app.pressButton('Manage club');
  await captureWhenVisible(app, 'Edit club', 'club-menu');
  await app.pressButton('Edit club');
  await app.fillField('Description', 'Six repeats, then breakfast.');
  await app.captureScreen('community-club-edit');
  await app.pressButton('Back');
  await captureWhenVisible(app, 'Discard changes?', 'club-discard');
  await app.pressButton('Discard');
  await app.pressButton('Manage club');
  await app.pressButton('Delete club');
  await captureWhenVisible(app, 'Delete this club?', 'club-delete');
  await app.pressButton('Delete');
  await expect(app.getByText('Club deleted')).toBeVisible();
  await app.launchApp(`/clubs/${club.id}`, { session });
  await captureWhenVisible(app, 'Not available', 'club-missing');
});

test('community: empty lists', async ({ app }) => {
  const session = await app.launchSignedIn('/settings/blocked');
  await captureWhenVisible(app, 'Nobody is blocked', 'blocked-empty');
  await app.launchApp(`/people/${session.user.id}`, { session });
  await captureWhenVisible(app, 'No posts yet', 'person-own');
  await app.pressButton(/^Followers/);
  await captureWhenVisible(app, 'No followers yet', 'followers-empty');
});

test('community: profile and composer', async ({ app }) => {
  await app.launchSignedIn('/profile', SEEDED_RUNNER);
  await expect(app.page.getByLabel(/^Total runs: [1-9]/)).toBeVisible();
  await app.captureScreen('community-profile');
  await app.openTab('Community');
  await app.pressButton('New post');
  await captureWhenVisible(app, 'Add to a club', 'composer-empty');
  await app.pressButton('Add to a club');
  await captureWhenVisible(app, '6 members', 'composer-clubs');
  await app.getByText('6 members').click();
  await app.pressButton('Add a run');
  await captureWhenVisible(app, 'Choose a run', 'composer-runs');
  await app.page.getByRole('dialog').getByRole('button', { name: /km/ }).first().click();
  await app.fillField('Post text', 'Perfect morning for it.');
  await pickFiles(app, 'Add photos', [
    await drawRacePhoto('11', 'a.jpg', 1),
    await drawRacePhoto('11', 'b.jpg', 2),
  ]);
  await expect(app.getByRole('button', 'Remove photo 2')).toBeVisible();
  await app.captureScreen('community-composer');
  await app.failRequests('/post-images');
  await app.pressButton('Send post');
  await captureWhenVisible(app, 'Something went wrong. Please try again.', 'composer-error');
  await app.pressButton('Back');
  await captureWhenVisible(app, 'Keep this draft?', 'composer-leave');
});

test('community: long names and blocking', async ({ app }) => {
  const displayName = 'Ultramarathon Runner With A Very Long Name Indeed';
  const { reader } = await createFollowedPost({
    displayName,
    text: 'ركضت اليوم عشرة كيلومترات على الشاطئ. '.repeat(12),
  });
  await createClub(reader, 'Wednesday Evening Riverside Running And Social Club');
  await app.launchApp('/community', { session: reader });
  await captureWhenVisible(app, displayName, 'feed-long-names');
  await app.getByText(displayName).click();
  await app.pressButton(`Block ${displayName}`);
  await captureWhenVisible(app, 'Block', 'block');
  await app.pressButton('Block');
  await captureWhenVisible(app, 'Blocked', 'person-blocked');
  await app.launchApp('/settings/blocked', { session: reader });
  await captureWhenVisible(app, 'Unblock', 'blocked-list');
});

test('community: settings, privacy and account deletion', async ({ app }) => {
  await app.launchSignedIn('/settings', { email: 'photographer@splitframe.test' });
  await expect(app.getByText('Photo sales')).toBeVisible();
  await captureScrolled(app, 2000, 'settings');
  await app.pressButton('Your privacy');
  await captureWhenVisible(app, 'Your selfie', 'privacy');
  await app.pressButton('Back');
  await app.pressButton('Delete account');
  await captureWhenVisible(app, 'Deleted for good', 'delete-account');
  await captureScrolled(app, 2000, 'delete-account-payout');

  await app.launchSignedIn('/settings/delete-account');
  await app.pressButton('Delete my account');
  await captureWhenVisible(app, 'Delete your account?', 'delete-account-confirm');
});

test('community: loading, error and offline', async ({ app }) => {
  const session = await createSession();
  const { id } = session.user;
  for (const [name, path, requests] of [
    ['feed', '/community', '/feed*'],
    ['post', `/posts/${id}`, '/posts/*'],
    ['person', `/people/${id}`, '/people/*'],
    ['club', `/clubs/${id}`, '/clubs/*'],
    ['search', '/discover', '/people*'],
    ['followers', `/people/${id}/follows`, '/people/*/followers*'],
    ['club-members', `/clubs/${id}/members`, '/clubs/**'],
    ['blocked', '/settings/blocked', '/me/blocks*'],
    ['delete-account', '/settings/delete-account', '/earnings/balances'],
  ]) {
    await captureQueryStates(app, { name: `community-${name}`, path, requests, session });
  }
});
