import { chromium } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './environment';

/** Loads the app once, so that Metro's first build does not count against a flow's timeout. */
export default async function buildBundle(config) {
  const browser = await chromium.launch(config.projects[0].use.launchOptions);
  const page = await browser.newPage();
  await page.addInitScript((apiUrl) => localStorage.setItem('api-url', apiUrl), API_URL);
  await page.goto(PREVIEW_URL, { timeout: 600_000 });
  await browser.close();
}
