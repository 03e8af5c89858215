import { buildBusyDemo } from "../../dev/demoData";
import { buildHandles } from "../../dev/records";
import { MAX_PIN_FAILURE_COUNT } from "../../src/domain/pin";
import { enterPin, enterText, fillDisk, NOW, pressButton } from "../helpers/app";
import { captureState } from "../helpers/captureState";

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <path d="M24 6q9 11 0 16q-9-5 0-16" fill="#F2A900"/>
  <rect x="15" y="24" width="18" height="17" rx="3" fill="#147A55"/>
</svg>`;

const logoEntry = [
  "file:document/logos/logo.svg",
  JSON.stringify({ uri: `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}` }),
];

const longestText = {
  rawEntries: [logoEntry],
  data: {
    settings: { dimDelaySec: 900, proUnlocked: true },
    branding: {
      businessName: "Willowmere Woodworks & Homemade Wax Ware",
      headline: "Welcome! Win a handmade walnut bowl this weekend",
      logoFileName: "logo.svg",
      themeId: "ember",
      contactDetails: "hello@example.com, ".repeat(7).slice(0, 120),
      customRules: "Entrants must be 18 or older. ".repeat(34).slice(0, 1000),
    },
    paymentHandles: buildHandles([
      ["Community Credit Network", "https://pay.example.com/".padEnd(200, "willowmere/")],
      ["Cash App", "$WillowmereWoodworks1"],
      ["Venmo", "@willowmere-woodworks-and-wares"],
      ["PayPal", "WillowmereWoodworks1"],
      ["Zelle", "payments.willowmere.woodworks@example.com"],
      ["Cash", "Exact change is welcome"],
    ]),
  },
};

/** Captures a state of the screen that the Settings row named `rowName` opens. */
function captureLinkedState(name, rowName, { prepareState, ...options } = {}) {
  captureState(name, {
    data: buildBusyDemo(NOW),
    ...options,
    async prepareState(page) {
      await pressButton(page, "Settings");
      await pressButton(page, rowName);
      await prepareState?.(page);
    },
  });
}

function selectOption(page, name) {
  return page.getByRole("radio", { name }).click();
}

captureState("settings", {
  data: buildBusyDemo(NOW),
  prepareState: (page) => pressButton(page, "Settings"),
});

captureState("settings-longest-text-write-failure", {
  ...longestText,
  async prepareState(page) {
    await pressButton(page, "Settings");
    await fillDisk(page);
    await pressButton(page, "Decrease dim delay");
  },
});

captureLinkedState("lock-guide", /^Lock to this app/);

captureLinkedState("change-pin", /^Change PIN/);

captureLinkedState("change-pin-locked-out", /^Change PIN/, {
  async prepareState(page) {
    for (let attemptIndex = 0; attemptIndex < MAX_PIN_FAILURE_COUNT; attemptIndex++) {
      await enterPin(page, "0000");
    }
  },
});

captureLinkedState("change-pin-new", /^Change PIN/, { prepareState: (page) => enterPin(page) });

captureLinkedState("change-pin-saved", /^Change PIN/, {
  async prepareState(page) {
    await pressButton(page, "Forgot PIN?");
    await page.getByText("Set a new PIN").waitFor();
    await enterPin(page, "2468");
    await enterPin(page, "2468");
  },
});

captureLinkedState("payment-handles", /^Payment Handles/);

captureLinkedState("payment-handles-empty", /^Payment Handles/, { data: {} });

captureLinkedState("payment-handles-longest-text", /^Payment Handles/, longestText);

captureLinkedState("handle-editor-empty", /^Payment Handles/, {
  prepareState: (page) => pressButton(page, "Add handle"),
});

captureLinkedState("handle-editor-qr-code", /^Payment Handles/, {
  prepareState: (page) => pressButton(page, /Cash App/),
});

captureLinkedState("handle-editor-text-only", /^Payment Handles/, {
  prepareState: (page) => pressButton(page, /Zelle/),
});

captureLinkedState("handle-editor-longest-text", /^Payment Handles/, {
  ...longestText,
  prepareState: (page) => pressButton(page, /Community Credit/),
});

captureLinkedState("handle-editor-errors", /^Payment Handles/, {
  async prepareState(page) {
    await pressButton(page, "Add handle");
    await selectOption(page, "Other");
    await pressButton(page, "Save handle");
  },
});

captureLinkedState("handle-editor-write-failure", /^Payment Handles/, {
  async prepareState(page) {
    await pressButton(page, /Venmo/);
    await fillDisk(page);
    await pressButton(page, "Save handle");
  },
});

captureLinkedState("handle-editor-delete", /^Payment Handles/, {
  async prepareState(page) {
    await pressButton(page, /Venmo/);
    await pressButton(page, "Delete handle");
  },
});

captureLinkedState("branding-empty", /^Branding/, { data: {} });

captureLinkedState("branding", /^Branding/, {
  async prepareState(page) {
    const fileChooser = page.waitForEvent("filechooser");
    await pressButton(page, /^Add a logo/);
    const logoFile = { name: "logo.svg", mimeType: "image/svg+xml", buffer: Buffer.from(LOGO_SVG) };
    await (await fileChooser).setFiles(logoFile);
    await page.getByText("Replace logo").waitFor();
    await selectOption(page, "Forest");
    await enterText(page, "Headline", "Win a candle today");
  },
});

captureLinkedState("branding-longest-text", /^Branding/, longestText);

captureLinkedState("branding-errors", /^Branding/, {
  async prepareState(page) {
    await enterText(page, "Business name", "Juniper Candle Company of the Greater Riverside Area");
    await pressButton(page, "Save branding");
  },
});

captureLinkedState("branding-write-failure", /^Branding/, {
  async prepareState(page) {
    await selectOption(page, "Berry");
    await fillDisk(page);
    await pressButton(page, "Save branding");
  },
});

captureLinkedState("branding-discard", /^Branding/, {
  async prepareState(page) {
    await selectOption(page, "Charcoal");
    await pressButton(page, "Back");
  },
});
