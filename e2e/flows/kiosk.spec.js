import { expect, test } from "@playwright/test";
import decodeQrCode from "jsqr";
import { PNG } from "pngjs";
import { buildEvent, buildHandles } from "../../dev/records";
import { advanceSeconds, openApp, pressButton } from "../helpers/app";

const kiosk = { events: [buildEvent()], kiosk: { isLocked: true } };

test("a gmail.com sign-up with consent takes 14 taps from Attract", async ({ page }) => {
  await openApp(page, { data: kiosk });
  await advanceSeconds(page, 60);
  const taps = [
    async () => {
      await pressButton(page, "Tap to win");
      await expect(page.getByRole("textbox", { name: "Email" })).toBeFocused();
    },
    ...Array.from("tenletters", (letter) => () => page.keyboard.press(letter)),
    () => pressButton(page, "@gmail.com"),
    () => page.getByRole("checkbox", { name: "Send me updates" }).click(),
    () => pressButton(page, "Spin the wheel"),
  ];

  for (const tap of taps) {
    await tap();
  }

  await expect(page.getByText("#1")).toBeVisible();
  const leads = await page.evaluate(() => JSON.parse(localStorage["boothlight:leads:event-1:0"]));
  expect(leads).toMatchObject([{ email: "tenletters@gmail.com", marketingConsent: true }]);
});

test("a message under the email field moves no control", async ({ page }) => {
  await openApp(page, { data: kiosk });
  const measureFields = async () =>
    Promise.all((await page.getByRole("textbox").all()).map((field) => field.boundingBox()));
  const initialBoxes = await measureFields();

  await pressButton(page, "Spin the wheel");

  await expect(page.getByRole("alert")).toBeVisible();
  expect(await measureFields()).toEqual(initialBoxes);
});

test("the payment QR code decodes from a screenshot of a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const paymentHandles = buildHandles([["Venmo", "@juniper-candle"]]);
  await openApp(page, { data: { ...kiosk, paymentHandles } });
  await pressButton(page, "Pay");

  const { data, width, height } = PNG.sync.read(await page.screenshot());

  expect(decodeQrCode(data, width, height).data).toBe("https://venmo.com/u/juniper-candle");
});
