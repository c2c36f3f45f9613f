/** The flows use ports and a database of their own, so they can run beside `npm run dev`. */
export const API_PORT = process.env.E2E_API_PORT ?? '4010';
export const PREVIEW_PORT = String(Number(API_PORT) + 1);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = `splitframe_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;
