import { buildBusyDemo } from "../../dev/demoData";
import { buildEvent, buildHandles, buildSlots } from "../../dev/records";
import {
  advanceSeconds,
  enterPin,
  enterText,
  fillDisk,
  holdHiddenCorner,
  NOW,
  pressButton,
} from "../helpers/app";
import { captureState } from "../helpers/captureState";

const choice = { ...buildBusyDemo(NOW), kiosk: { isLocked: true } };
const spin = { ...choice, events: [buildEvent()] };
const unbranded = { events: [buildEvent({ rewardMode: "drawing" })], kiosk: { isLocked: true } };

const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 10"><path d="M5 1Q9 6 5 9Q1 6 5 1" fill="purple"/></svg>';

const longestText = {
  rawEntries: [
    [
      "file:document/logos/logo",
      JSON.stringify({ uri: `data:image/svg+xml;base64,${btoa(LOGO_SVG)}` }),
    ],
  ],
  data: {
    ...choice,
    events: [
      buildEvent({
        rewardMode: "choice",
        grandPrize: "A year of hand-poured candles and a workshop for two friends",
      }),
    ],
    branding: {
      businessName: "Willow Meadow Homemade Candles and Soaps",
      headline: "Join our mailing list and win something handmade",
      logoFileName: "logo",
      themeId: "berry",
    },
    wheelSlots: buildSlots(
      ["W".repeat(24), "Free wax melt with order", "景品".repeat(12)]
        .flatMap((label) => Array(4).fill(label))
        .map((label) => ({ label })),
    ),
    paymentHandles: buildHandles([
      ["Cash App", "$WillowMeadowHomemade"],
      ["Venmo", "@willow-meadow-homemade-candles"],
      ["PayPal", "WillowMeadowHomemade"],
      ["Zelle", "payments@willowmeadow.example.com"],
      ["Card", "https://pay.example.com/willow-meadow"],
      ["Bank transfer", "Ask us for the account details"],
    ]),
  },
};

function captureGuestState(name, options) {
  captureState(name, { colorSchemes: ["light"], data: spin, ...options });
}

async function submitEmail(page, email, buttonName = "Spin the wheel") {
  await enterText(page, "Email", email);
  await pressButton(page, buttonName);
}

async function finishSpin(page) {
  await submitEmail(page, "new@example.com");
  await page.getByText("Good luck!").waitFor();
  await advanceSeconds(page, 4.1);
  await page.getByText("You won").waitFor();
}

const enterDrawing = (page) => submitEmail(page, "new@example.com", "Enter the drawing");
const waitForAttract = (page) => advanceSeconds(page, 61);
const openPayment = (page) => pressButton(page, "Pay");

captureGuestState("kiosk-form", {});
captureGuestState("kiosk-form-unbranded", { data: unbranded });
captureGuestState("kiosk-form-longest-text", longestText);
captureGuestState("kiosk-form-error", { prepareState: (page) => submitEmail(page, "guest") });
captureGuestState("kiosk-form-typo", {
  data: choice,
  prepareState: (page) => submitEmail(page, "guest@gmial.com"),
});

captureGuestState("kiosk-form-duplicate", {
  async prepareState(page) {
    await page.getByRole("checkbox", { name: "Enter raffle only" }).click();
    await submitEmail(page, spin.leads[0].email);
  },
});

captureGuestState("kiosk-form-buyer-write-failure", {
  async prepareState(page) {
    await holdHiddenCorner(page);
    await page.getByRole("radio", { name: "Next guest is a buyer" }).click();
    await enterPin(page);
    await fillDisk(page);
    await page.getByRole("checkbox", { name: "Send me updates" }).click();
    await submitEmail(page, "new@example.com");
  },
});

captureGuestState("attract", { prepareState: waitForAttract });
captureGuestState("attract-unbranded", { data: unbranded, prepareState: waitForAttract });
captureGuestState("attract-longest-text", { ...longestText, prepareState: waitForAttract });
captureGuestState("attract-dim", { prepareState: (page) => advanceSeconds(page, 181) });

captureGuestState("reward-spinning", {
  prepareState: (page) => submitEmail(page, "new@example.com"),
});
captureGuestState("reward-spin", { prepareState: finishSpin });
captureGuestState("reward-spin-longest-text", { ...longestText, prepareState: finishSpin });
captureGuestState("reward-drawing", { data: choice, prepareState: enterDrawing });

captureGuestState("payment-popup", { prepareState: openPayment });
captureGuestState("payment-popup-longest-text", { ...longestText, prepareState: openPayment });

captureGuestState("rules", {
  data: {
    ...spin,
    branding: {
      ...spin.branding,
      contactDetails: "hello@example.com",
      customRules: "Ages 18 and up.",
    },
  },
  prepareState: (page) => pressButton(page, "Rules and privacy"),
});

captureGuestState("pin-prompt", { prepareState: holdHiddenCorner });

captureGuestState("pin-prompt-locked-out", {
  query: { passcode: "none" },
  async prepareState(page) {
    await holdHiddenCorner(page);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await enterPin(page, "0000");
    }
    await pressButton(page, "Forgot PIN?");
  },
});

captureGuestState("pin-prompt-new-pin", {
  async prepareState(page) {
    await holdHiddenCorner(page);
    await pressButton(page, "Forgot PIN?");
  },
});
