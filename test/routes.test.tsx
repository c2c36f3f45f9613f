import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { renderApp } from './support/render-app';

/** Each file in route-cases/ maps route files to `renderApp` options and a text that must appear. */
const routeCases = readdirSync('test/route-cases').flatMap((filename) =>
  Object.entries(jest.requireActual(`./route-cases/${filename}`).default),
);

it('has a case for every route', () => {
  const routeNames = readdirSync('app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replaceAll('\\', '/').replace('.tsx', ''));

  expect(routeCases.map(([routeName]) => routeName).sort()).toEqual(routeNames.sort());
});

it.each(routeCases)('renders %s', async (_routeName, { expectedText, ...options }) => {
  await renderApp(options);

  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
});
