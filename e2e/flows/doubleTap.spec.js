import { expect, test } from "@playwright/test";
import { buildEvent } from "../../dev/records";
import { advanceSeconds, enterText, getButton, openApp, pauseClock } from "../helpers/app";

const DOUBLE_TAP_OPTIONS = { delay: 30 };

const kiosk = { events: [buildEvent({ rewardMode: "drawing" })], kiosk: { isLocked: true } };

test("a double tap on Attract does not tick the consent box beneath", async ({ page }) => {
  await openApp(page, { data: kiosk });
  const checkbox = page.getByRole("checkbox", { name: "Send me updates" });
  const { x, y } = await checkbox.boundingBox();
  await advanceSeconds(page, 60);
  await getButton(page, "Tap to win").waitFor();
  await pauseClock(page);

  await page.mouse.dblclick(x + 20, y + 20, DOUBLE_TAP_OPTIONS);

  await expect(checkbox).not.toBeChecked();
});

test("a double tap on submit does not dismiss the ticket", async ({ page }) => {
  await openApp(page, { data: kiosk });
  await enterText(page, "Email", "guest@example.com");
  const { x, y, height } = await getButton(page, "Enter the drawing").boundingBox();
  await pauseClock(page);

  await page.mouse.dblclick(x + 100, y + height - 5, DOUBLE_TAP_OPTIONS);

  await expect(page.getByText("#1")).toBeVisible();
});

test("a double tap on a PIN key enters the digit twice", async ({ page }) => {
  await openApp(page, { data: null });

  await getButton(page, "7").dblclick(DOUBLE_TAP_OPTIONS);

  await expect(page.getByLabel("Digits entered: 2")).toBeVisible();
});
