import { buildBusyDemo, buildPastDemo } from "../../dev/demoData";
import { buildClosedEvent, buildEvent, buildLeads, buildSurvey } from "../../dev/records";
import { enterText, fillDisk, NOW, pressButton } from "../helpers/app";
import { captureState } from "../helpers/captureState";

const MAX_CENTS = 999_999_999;
const NO_COSTS = { boothFeeCents: 0, cogsCents: 0, otherCostsCents: 0 };
const LARGEST_RETURN = { ...NO_COSTS, totalSalesCents: MAX_CENTS, boothFeeCents: 1 };
const LARGEST_LOSS = {
  totalSalesCents: 0,
  boothFeeCents: MAX_CENTS,
  cogsCents: MAX_CENTS,
  otherCostsCents: MAX_CENTS,
};

const busy = buildBusyDemo(NOW);
const past = buildPastDemo(NOW);
const longestPast = {
  events: [
    buildClosedEvent({
      name: "The Forty-Second Annual Tri-County Makers, Growers and Collectors Weekend Market",
      venueType: "gallery",
      leadCount: 20_000,
      buyerCount: 20_000,
      consentCount: 20_000,
    }),
    buildClosedEvent({ id: "past-2", name: "Gala", venueType: "fair", startDate: "2026-12-12" }),
    buildClosedEvent({ id: "past-3", name: "Trial run", startDate: "2026-11-20" }),
  ],
  surveys: [
    buildSurvey({
      eventId: "past-1",
      ...LARGEST_LOSS,
      venueRating: 1,
      conditions: "Heavy rain and wind until the afternoon. ".repeat(5).slice(0, 200),
    }),
    buildSurvey({ eventId: "past-2", ...LARGEST_RETURN }),
  ],
};

function buildFileEntry(path) {
  return [`file:${path}`, JSON.stringify({ uri: "data:text/csv,", modifiedAtMs: NOW.getTime() })];
}

const missingLeadsEntries = [
  ["boothlight:leads:event-1:0", "["],
  buildFileEntry("document/backups/event-1.csv"),
];

/** As `captureState`, but it first presses each of `buttonNames`, starting on Home. */
function captureScreen(name, buttonNames, { prepareState, ...options }) {
  captureState(name, {
    ...options,
    async prepareState(page) {
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
      await prepareState?.(page);
    },
  });
}

function captureSurvey(name, prepareState) {
  captureScreen(name, [/^Close Event/], { data: busy, prepareState });
}

function captureClosing(name, { event, survey, leads = busy.leads, ...options } = {}) {
  const events = [buildEvent({ status: "closing", ...event })];
  const data = { events, surveys: [buildSurvey(survey)], leads };
  captureScreen(name, ["Finish closing"], { data, ...options });
}

async function fillSurvey(page) {
  await page.getByRole("radio", { name: "4 stars" }).click();
  await enterText(page, "Weather and traffic", "Sunny, packed until 1 PM");
  await enterText(page, "Total sales", "9999999.99");
  await enterText(page, "Booth fee", "100.00");
  await enterText(page, "Cost of goods", "50.00");
  await enterText(page, "Other costs", "50.005");
}

captureSurvey("close-survey");

captureSurvey("close-survey-no-rating", (page) => pressButton(page, "See results"));

captureSurvey("close-survey-invalid-amount", async (page) => {
  // In the smallest window, the screen has to scroll to the message.
  await page.setViewportSize({ width: 360, height: 640 });
  await fillSurvey(page);
  await pressButton(page, "See results");
});

captureSurvey("close-survey-discard", async (page) => {
  await fillSurvey(page);
  await pressButton(page, "Back");
});

captureClosing("close-results");

captureClosing("close-results-loss", { survey: { totalSalesCents: 12_437 } });

captureClosing("close-results-no-sales", { survey: { totalSalesCents: 0 } });

captureClosing("close-results-no-costs", { survey: NO_COSTS });

captureClosing("close-results-no-leads", { leads: [] });

captureClosing("close-results-all-zero", {
  survey: { ...NO_COSTS, totalSalesCents: 0 },
  leads: [],
});

captureClosing("close-results-largest-return", { survey: LARGEST_RETURN });

captureClosing("close-results-largest-loss", { survey: LARGEST_LOSS, leads: buildLeads(1) });

captureClosing("close-results-missing-leads", { rawEntries: missingLeadsEntries });

captureClosing("close-export-failure", {
  async prepareState(page) {
    await fillDisk(page);
    await pressButton(page, "Export CSV");
  },
});

captureClosing("close-export-confirmation", {
  prepareState: (page) => pressButton(page, "Export CSV"),
});

captureClosing("close-without-export", {
  async prepareState(page) {
    await pressButton(page, "Reset without export");
    await enterText(page, "Type RESET to confirm", "REST");
    await pressButton(page, "Delete leads and reset");
  },
});

captureClosing("close-without-export-backup", {
  rawEntries: missingLeadsEntries,
  prepareState: (page) => pressButton(page, "Reset without export"),
});

const exportedEvent = { exportConfirmedAt: NOW.toISOString() };

captureClosing("close-reset", { event: exportedEvent });

captureClosing("close-reset-dialog", {
  event: exportedEvent,
  prepareState: (page) => pressButton(page, "Close and Reset"),
});

captureClosing("close-results-exported", {
  event: exportedEvent,
  prepareState: (page) => pressButton(page, "Back to results"),
});

captureScreen("past-events", [/^Past Events/], { data: past });

captureScreen("past-events-empty", [/^Past Events/], { data: {} });

captureScreen("past-events-all-losses", [/^Past Events/], {
  data: {
    ...past,
    surveys: past.surveys.map((survey) => buildSurvey({ ...survey, totalSalesCents: 15_000 })),
  },
});

captureScreen("past-events-longest-text", [/^Past Events/], { data: longestPast });

captureScreen("past-events-export-failure", [/^Past Events/], {
  data: past,
  async prepareState(page) {
    await fillDisk(page);
    await pressButton(page, "Export all past events");
  },
});

captureScreen("past-detail", [/^Past Events/, /^Holiday/], {
  data: past,
  rawEntries: [buildFileEntry("cache/exports/past-1/holiday-makers-fair-leads.csv")],
});

captureScreen("past-detail-event-open", [/^Past Events/, /^County/], { data: busy });

captureScreen("past-detail-longest-text", [/^Past Events/, /^The Forty/], { data: longestPast });

captureScreen("past-detail-no-survey", [/^Past Events/, /^Trial run/], { data: longestPast });

captureScreen("past-detail-delete", [/^Past Events/, /^Holiday/, "Delete event"], { data: past });
