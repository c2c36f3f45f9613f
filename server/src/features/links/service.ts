import { and, eq, ne } from 'drizzle-orm';
import { escape as escapeHtml } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { events } from '../../db/schema/events.js';
import { ApiError } from '../../http/api-error.js';

const PAGE_STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #f0fff4;
    font: 17px/1.4 system-ui, sans-serif; background: radial-gradient(at 70% 15%, #0c5c37, #06140c 70%); }
  main { box-sizing: border-box; width: min(100vw, 26rem); padding: 24px; overflow-wrap: anywhere; }
  strong { color: #2ee68f; }
  h1 { margin: 12px 0 0; font-size: 34px; line-height: 1.1; }
  p { color: #b5cfbc; }
  a { display: block; margin-top: 32px; padding: 16px; border-radius: 14px; background: #00a85e;
    color: #000; font-weight: 700; text-align: center; text-decoration: none; }`;

/** The page shows a published event's name, city and date, and none of its photos. */
export async function renderEventPage(context: AppContext, eventId: string): Promise<string> {
  const [event] = await context.database
    .select()
    .from(events)
    .where(and(eq(events.id, eventId), ne(events.status, 'draft')));
  if (!event) throw new ApiError('not_found', `Event ${eventId} does not exist`);

  const name = escapeHtml(event.name);
  const date = DateTime.fromISO(event.date, { locale: 'en-GB' }).toLocaleString(DateTime.DATE_FULL);
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta property="og:title" content="${name}">
  <meta property="og:description" content="Find your race photos by bib or selfie.">
  <title>${name} · Splitframe</title>
  <style>${PAGE_STYLE}</style>
  <main>
    <strong>Splitframe</strong>
    <h1>${name}</h1>
    <p>${escapeHtml(event.city)} · ${date}</p>
    <a href="splitframe://events/${event.id}">Find your photos in the app</a>
    <p>Open this page on a phone that has Splitframe installed.</p>
  </main>
</html>`;
}
