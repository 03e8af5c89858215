import { buildBusyDemo, buildPastDemo } from "../../dev/demoData";
import { buildEvent, buildLeads, buildSurvey } from "../../dev/records";
import { enterPin, enterText, fillDisk, holdHiddenCorner, NOW, pressButton } from "../helpers/app";
import { captureState } from "../helpers/captureState";

const busy = buildBusyDemo(NOW);
const backupEntry = [
  "file:document/backups/event-1.csv",
  JSON.stringify({ uri: "data:text/csv,", modifiedAtMs: NOW.getTime() }),
];

captureState("pin-setup", { data: null, prepareState: (page) => pressButton(page, "1") });

captureState("pin-setup-mismatch", {
  data: null,
  async prepareState(page) {
    await enterPin(page, "1234");
    await enterPin(page, "4321");
  },
});

captureState("load-failure", { rawEntries: [["boothlight:settings", "{"], backupEntry] });

captureState("load-newer-format", { rawEntries: [["boothlight:formatVersion", "2"]] });

captureState("render-failure", { data: { events: [buildEvent({ startDate: null })] } });

captureState("home-empty", { data: buildPastDemo(NOW) });

captureState("home-new-event", { data: { events: [buildEvent()] } });

captureState("home", { data: busy });

captureState("home-closing-longest-text", {
  data: {
    events: [
      buildEvent({
        name: "The Forty-Second Annual Tri-County Makers, Growers and Collectors Weekend Market",
        venueType: "gallery",
        status: "closing",
      }),
    ],
    surveys: [buildSurvey()],
    leads: buildLeads(2400, { consent: "updates", isBuyer: true }).map((lead) => ({
      ...lead,
      createdAt: new Date(2027, 3, 15 + Math.floor(Math.sqrt(lead.ticket / 400))).toISOString(),
    })),
  },
});

captureState("home-write-failure", {
  data: { ...busy, kiosk: { isLocked: true } },
  query: { keepAwake: "fail" },
  async prepareState(page) {
    await fillDisk(page);
    await holdHiddenCorner(page);
    await enterPin(page);
  },
});

captureState("home-missing-leads", {
  data: busy,
  rawEntries: [["boothlight:leads:event-1:0", "["], backupEntry],
});

captureState("home-delete-backup", {
  rawEntries: [backupEntry],
  prepareState: (page) => pressButton(page, "Delete backup"),
});

captureState("home-kiosk-intro", {
  data: { ...busy, settings: { hasSeenKioskIntro: false } },
  prepareState: (page) => pressButton(page, "Start Kiosk"),
});

captureState("home-pin-check", {
  data: busy,
  query: { passcode: "none" },
  prepareState: (page) => pressButton(page, "Start Kiosk"),
});

captureState("event-setup", {
  data: busy,
  prepareState: (page) => pressButton(page, "Edit event"),
});

captureState("event-setup-errors", {
  async prepareState(page) {
    await pressButton(page, "Create event");
    await pressButton(page, "Save event");
  },
});

captureState("event-setup-discard", {
  async prepareState(page) {
    await pressButton(page, "Create event");
    await enterText(page, "Event name", "Night market");
    await pressButton(page, "Back");
  },
});
