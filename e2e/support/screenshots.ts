import { expect } from '@playwright/test';
import { memoize } from 'es-toolkit';
import { listAccessibilityViolations } from './accessibility';
import { runWithFontScale } from './text-scale';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

export const PHONES = {
  light: { ...LARGE_PHONE, colorScheme: 'light' },
  dark: { ...LARGE_PHONE, colorScheme: 'dark' },
  'small-dark': { ...SMALL_PHONE, colorScheme: 'dark' },
  'small-light': { ...SMALL_PHONE, colorScheme: 'light' },
  'large-text': { ...LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
};

/** Together these cover both themes and both sizes. */
const AUDITED_PHONES = [PHONES.light, PHONES['small-dark']];

const LAYOUT_DELAY_MS = 350;

const getDevToolsSession = memoize((page) => page.context().newCDPSession(page));

export async function emulatePhone(page, { viewport, insets, colorScheme }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await (await getDevToolsSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

function haveVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left, width } = image.getBoundingClientRect();
    return image.complete || width === 0 || top > innerHeight || left > innerWidth;
  });
}

function scrollListsToEnd() {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
  }
}

/** Writes screenshots/<phone>/<name>.png for each of `PHONES`, and audits accessibility. */
export async function captureScreen(page, name, { isScrolledToEnd = false } = {}) {
  for (const [phoneName, phone] of Object.entries(PHONES)) {
    await emulatePhone(page, phone);
    await page.waitForFunction(haveVisibleImagesLoaded);
    await runWithFontScale(page, phone.fontScale ?? 1, async () => {
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      if (isScrolledToEnd) {
        await page.evaluate(scrollListsToEnd);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
      }
      await page.screenshot({ path: `screenshots/${phoneName}/${name}.png` });
    });
    if (AUDITED_PHONES.includes(phone)) {
      expect.soft(await listAccessibilityViolations(page), `${phoneName}/${name}`).toEqual([]);
    }
  }
  await emulatePhone(page, PHONES.light);
}
