import { expect } from "@playwright/test";
import { buildStorageEntries, DEMO_PIN } from "../../dev/records";

export const NOW = new Date(2027, 3, 17, 15, 55);

/**
 * Opens the dev entry under a controlled clock. `data` is as for `buildStorageEntries`, or null
 * for a fresh install. `rawEntries` are stored after it, and `query` holds URL parameters.
 */
export async function openApp(page, { data = {}, rawEntries = [], query = {} } = {}) {
  await page.clock.install({ time: NOW });
  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) {
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    [...(data === null ? [] : buildStorageEntries(data)), ...rawEntries],
  );
  await page.goto(`/?${new URLSearchParams(query)}`);
  await expect(page.getByRole("heading").first()).toBeVisible();
}

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** Presses a `ListRow`, whose name is "title, subtitle". */
export function pressRow(page, title) {
  return pressButton(page, new RegExp(`^${title},`));
}

export function enterText(page, name, text) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

export function advanceSeconds(page, seconds) {
  return page.clock.fastForward(seconds * 1000);
}

export async function pauseClock(page) {
  // The clock runs on during the call, and cannot pause in the past.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
}

export async function enterPin(page, pin = DEMO_PIN) {
  for (const digit of pin) {
    await pressButton(page, digit);
  }
  await pressButton(page, "Submit PIN");
}

export async function holdHiddenCorner(page) {
  await getButton(page, "Vendor access").hover();
  await page.mouse.down();
  await advanceSeconds(page, 3.1);
  await page.mouse.up();
}

export function fillDisk(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("No space left on device");
    };
  });
}
