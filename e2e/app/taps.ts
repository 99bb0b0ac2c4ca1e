import type { Page } from '@playwright/test';

/** Counts the presses that really reach the page from now on, and those on its notifications. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, { capture: true });
  });
  return () => page.evaluate(() => globalThis.taps);
}

/** Headless Chromium shows no notifications, so these stand in for the system's, in `shown`. */
export const collectNotifications = (page: Page) =>
  page.addInitScript(() => {
    const shown = [];
    class Notification extends EventTarget {
      static permission = 'granted';
      constructor(title) {
        super();
        shown.push(Object.assign(this, { title }));
        this.addEventListener('click', () => globalThis.taps++);
      }
    }
    Object.assign(globalThis, { Notification, shown });
  });

export const shownTitles = (page: Page) => page.evaluate(() => shown.map(({ title }) => title));
