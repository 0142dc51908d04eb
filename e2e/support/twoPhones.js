import {test as baseTest} from '@playwright/test';

export const test = baseTest.extend({
  /** A second phone. */
  async otherPage({browser}, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
