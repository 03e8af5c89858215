import { expect, test } from "@playwright/test";

test("the demo parameter loads demo data", async ({ page }) => {
  await page.goto("/?demo=busy");

  await expect(page.getByLabel("Leads: 128")).toBeVisible();
});
