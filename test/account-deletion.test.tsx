import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createErrorResponse } from './support/fake-api';
import { renderApp } from './support/render-app';
import { PHOTOGRAPHER, RUNNER } from './support/users';

const RUNNER_FILE_KEY = `upload-1-${RUNNER.id}.jpg`;
const PHOTOGRAPHER_FILE_KEY = `upload-1-${PHOTOGRAPHER.id}.jpg`;
const rejectSession = () => createErrorResponse(401, 'unauthenticated');

/** Signs the runner in on a phone that also stores the photographer's account. */
async function renderWithTwoAccounts(url, responses) {
  const { services } = await renderApp({
    url,
    responses,
    async prepareAccount(_account, runtime) {
      await runtime.getAccount(PHOTOGRAPHER.id);
      await runtime.services.files.appendBytes(RUNNER_FILE_KEY, Uint8Array.of(1));
      await runtime.services.files.appendBytes(PHOTOGRAPHER_FILE_KEY, Uint8Array.of(1));
    },
  });
  return services;
}

async function requestDeletion(response) {
  const services = await renderWithTwoAccounts('/settings/delete-account', {
    'GET /earnings/balances': { items: [] },
    'POST /me/deletion': response,
  });
  fireEvent.press(await screen.findByText('Delete my account'));
  fireEvent.press(await screen.findByText('Delete for good'));
  return services;
}

function waitForOnlyDatabase(sqlite, user) {
  return waitFor(() => expect([...sqlite.databases.keys()]).toEqual([`${user.id}.db`]));
}

describe('deleting the account on this phone', () => {
  it('removes its database and files, and leaves another account’s', async () => {
    const { files, sqlite } = await requestDeletion({});

    await waitForOnlyDatabase(sqlite, PHOTOGRAPHER);
    expect(await files.listStoredKeys()).toEqual([PHOTOGRAPHER_FILE_KEY]);
  });

  it('removes its database when the session is rejected after a lost response', async () => {
    const { network, sqlite } = await requestDeletion(() => Promise.reject(new TypeError()));
    await screen.findByText(/You're offline/);
    network.responses['POST /me/deletion'] = rejectSession;
    network.responses[`GET /people/${RUNNER.id}/deletion`] = { isDeleted: true };

    fireEvent.press(screen.getByText('Delete for good'));

    await waitForOnlyDatabase(sqlite, PHOTOGRAPHER);
  });

  it('removes nothing if the server fails', async () => {
    const { files, sqlite } = await requestDeletion(createErrorResponse(500, 'internal_error'));

    await screen.findByText('Something went wrong. Please try again.');
    expect(sqlite.databases.size).toBe(2);
    expect(await files.listStoredKeys()).toEqual([RUNNER_FILE_KEY, PHOTOGRAPHER_FILE_KEY]);
  });
});

describe('an account that was deleted on another phone', () => {
  it('is erased once its session is rejected', async () => {
    const { files, sqlite } = await renderWithTwoAccounts('/', {
      'GET /me': rejectSession,
      [`GET /people/${RUNNER.id}/deletion`]: { isDeleted: true },
    });

    await waitForOnlyDatabase(sqlite, PHOTOGRAPHER);
    expect(await files.listStoredKeys()).toEqual([PHOTOGRAPHER_FILE_KEY]);
  });

  it('is erased while another user is signed in', async () => {
    const { files, sqlite } = await renderWithTwoAccounts('/', {
      [`GET /people/${PHOTOGRAPHER.id}/deletion`]: { isDeleted: true },
    });

    await waitForOnlyDatabase(sqlite, RUNNER);
    expect(await files.listStoredKeys()).toEqual([RUNNER_FILE_KEY]);
  });
});

it('keeps the data of an account whose session has only expired', async () => {
  const { sqlite } = await renderWithTwoAccounts('/', {
    'GET /me': rejectSession,
    [`GET /people/${RUNNER.id}/deletion`]: { isDeleted: false },
  });

  await screen.findByText('Your session has ended. Please sign in again.');
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(sqlite.databases.size).toBe(2);
});
