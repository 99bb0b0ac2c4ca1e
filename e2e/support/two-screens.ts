import { confine } from './confine.ts';
import { test as base } from './test.ts';

/** A worker's `phone` beside the office's `desk`. */
export const test = base.extend<{ phone: Page; desk: Page }>({
  async phone({ browser, baseURL, locale, timezoneId }, provide) {
    const viewport = { width: 390, height: 844 };
    const context = await browser.newContext({
      baseURL,
      locale,
      timezoneId,
      viewport,
      hasTouch: true,
    });
    await confine(context);
    await provide(await context.newPage());
    await context.close();
  },
  desk: ({ page }, provide) => provide(page),
});
