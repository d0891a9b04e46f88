import { expect } from "@playwright/test";

import { openApp } from "../support/app";
import { test } from "../support/test";

test.use({ viewport: { width: 390, height: 844 } });

test("the longest Welsh tile title stays clear of the tile's edge", async ({ page }) => {
  await openApp(page, { preferences: { language: "cy" } });
  const tile = page.getByRole("button", { name: "Rhywogaethau goresgynnol" });

  const textRight = await tile.getByText("Rhywogaethau").evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().right;
  });

  const { x, width } = await tile.boundingBox();
  expect(x + width - textRight).toBeGreaterThanOrEqual(8);
});
