import { test as base, expect } from "@playwright/test";

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
