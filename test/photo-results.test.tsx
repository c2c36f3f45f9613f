import { fireEvent, screen } from 'expo-router/testing-library';
import { EVENT, EVENT_RESPONSES, MATCH } from './support/events';
import { createErrorResponse, createPage } from './support/fake-api';
import { renderApp } from './support/render-app';

const SEARCH_ROUTE = `GET /events/${EVENT.id}/photos`;

function renderResults(response) {
  return renderApp({
    url: `/events/${EVENT.id}/results?bib=1234`,
    responses: { ...EVENT_RESPONSES, [SEARCH_ROUTE]: response },
  });
}

it('lists suggested matches under their own heading', async () => {
  await renderResults(createPage([MATCH, { ...MATCH, id: 'other', matchType: 'suggested' }]));

  expect(await screen.findByText('More photos that may be you')).toBeOnTheScreen();
});

it('shows the time of a photo in the event’s time zone', async () => {
  await renderResults(createPage([{ ...MATCH, takenAt: '2026-10-04T08:30:00.000Z' }]));

  expect(await screen.findByText(/^0?9.30/)).toBeOnTheScreen();
});

it('opens a photo in the viewer', async () => {
  await renderResults(createPage([MATCH]));

  fireEvent.press(await screen.findByLabelText(/^Photo taken at/));

  expect(await screen.findByLabelText('Close photo')).toBeOnTheScreen();
});

it('recovers from an error with Retry', async () => {
  const { services } = await renderResults(() => createErrorResponse(500, 'internal_error'));
  const retryButton = await screen.findByText('Retry');
  services.network.responses[SEARCH_ROUTE] = createPage([MATCH]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('1 photo found')).toBeOnTheScreen();
});

it('shows the error boundary when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderResults(createPage([{ ...MATCH, takenAt: 'not a timestamp' }]));

  expect(await screen.findByText('Splitframe stumbled')).toBeOnTheScreen();
  consoleError.mockRestore();
});
