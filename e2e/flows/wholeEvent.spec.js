import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { parseEventCsv } from "../../test/helpers/parseCsv";
import {
  advanceSeconds,
  enterPin,
  enterText,
  holdHiddenCorner,
  openApp,
  pressButton,
} from "../helpers/app";

const PIN = "24680";

async function createEvent(page, name) {
  await pressButton(page, "Create event");
  await enterText(page, "Event name", name);
  await page.getByRole("radio", { name: "Craft market" }).click();
  await pressButton(page, "Save event");
}

async function signUpGuest(page, { email, name, expectedTicket }) {
  await enterText(page, "Email", email);
  await enterText(page, "Name", name);
  await pressButton(page, "Spin the wheel");
  await expect(page.getByText(`#${expectedTicket}`)).toBeVisible();
  await advanceSeconds(page, 10);
}

async function completeSurvey(page) {
  await pressButton(page, /^Close Event/);
  await page.getByRole("radio", { name: /^4 stars/ }).click();
  await enterText(page, "Total sales", "500");
  await enterText(page, "Booth fee", "$100");
  await enterText(page, "Cost of goods", "50,00");
  await enterText(page, "Other costs", "50");
  await pressButton(page, "See results");
}

async function downloadCsv(page) {
  const download = page.waitForEvent("download");
  await pressButton(page, "Export CSV");
  return readFile(await (await download).path(), "utf8");
}

test("a vendor runs a whole event and starts the next at ticket #1", async ({ page }) => {
  await openApp(page, { data: null });
  await enterPin(page, PIN);
  await enterPin(page, PIN);
  await createEvent(page, "Fall Fair");

  await pressButton(page, "Start Kiosk");
  await pressButton(page, "Got it, start");
  await signUpGuest(page, { email: " Zoe@Example.com", name: "Zoë Muñoz", expectedTicket: 1 });
  await signUpGuest(page, { email: "second@example.com", name: "", expectedTicket: 2 });
  await holdHiddenCorner(page);
  await enterPin(page, PIN);

  await pressButton(page, /^Leads/);
  await expect(page.getByText("zoe@example.com")).toBeVisible();
  await pressButton(page, "Back");

  await completeSurvey(page);
  expect(parseEventCsv(await downloadCsv(page))).toMatchObject({
    leads: [
      { ticket: "1", email: "zoe@example.com", name: "Zoë Muñoz" },
      { ticket: "2", email: "second@example.com", name: "" },
    ],
    summary: { event: "Fall Fair", net_profit: "300.00", roi_percent: "150.00" },
  });

  await pressButton(page, "Yes, I have it");
  await pressButton(page, "Close and Reset");
  await pressButton(page, "Delete leads and reset");
  await createEvent(page, "Winter Fair");
  await pressButton(page, "Start Kiosk");
  await signUpGuest(page, { email: "zoe@example.com", name: "", expectedTicket: 1 });
});
