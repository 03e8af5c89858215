import { buildBusyDemo } from "../../dev/demoData";
import { buildEvent, buildLead, buildLeads, buildWin } from "../../dev/records";
import {
  advanceSeconds,
  enterText,
  fillDisk,
  getButton,
  NOW,
  pressButton,
  pressRow,
} from "../helpers/app";
import { captureState } from "../helpers/captureState";

const NOTES = "Asked about 40 wedding favors for June. Likes cedar.";
const UNREADABLE_PAGE_ENTRY = ["boothlight:leads:event-1:0", "["];

const busy = buildBusyDemo(NOW);
const entrants = busy.leads.filter(({ reward }) => reward === "drawing");
const busyWithWinner = { ...busy, drawingWins: [buildWin(entrants.at(-1))] };
const threeEntrants = { events: [buildEvent({ rewardMode: "drawing" })], leads: buildLeads(3) };

const longestLeads = [19_998, 19_999, 20_000].map((ticket) =>
  buildLead({
    ticket,
    email: `${ticket}@example.com`.padStart(254, "wholesale.orders."),
    name: "".padEnd(80, "Wilhelmina Montgomery-"),
    notes: "".padEnd(500, `${NOTES} `),
    consent: "raffleOnly",
  }),
);
const longestText = {
  events: [buildEvent({ rewardMode: "drawing", grandPrize: "".padEnd(60, "A weekend for two ") })],
  leads: longestLeads,
  drawingWins: longestLeads.slice(1).map((lead) => buildWin(lead)),
};

/** Returns a `prepareState` function that presses each of `rowNames` and then runs `interact`. */
function createRowNavigation(rowNames, interact) {
  return async (page) => {
    for (const rowName of rowNames) {
      await pressRow(page, rowName);
    }
    await interact?.(page);
  };
}

function captureLeads(name, { interact, ...options } = {}) {
  captureState(name, {
    data: busy,
    ...options,
    prepareState: createRowNavigation(["Leads"], interact),
  });
}

function captureLead(name, { ticket = 127, data = busy, interact }) {
  captureState(name, {
    data,
    prepareState: createRowNavigation(["Leads", `Ticket #${ticket}`], interact),
  });
}

function captureDrawing(name, { interact, ...options } = {}) {
  captureState(name, {
    data: busy,
    ...options,
    prepareState: createRowNavigation(["Drawing"], interact),
  });
}

function toggleSwitch(page, name) {
  return page.getByRole("switch", { name }).click();
}

async function startRedraw(page) {
  await pressButton(page, "Redraw");
  await getButton(page, "Drawing…").waitFor();
}

captureLeads("leads");

captureLeads("leads-empty", { data: { events: [buildEvent()] } });

captureLeads("leads-search", { interact: (page) => enterText(page, "Search", "zoe") });

captureLeads("leads-no-match", { interact: (page) => enterText(page, "Search", "quinn") });

captureLeads("leads-longest-text", { data: longestText });

captureLeads("leads-missing", { rawEntries: [UNREADABLE_PAGE_ENTRY] });

captureLeads("leads-share", { interact: (page) => pressButton(page, "Share leads") });

captureLeads("leads-share-failure-no-consent", {
  data: threeEntrants,
  async interact(page) {
    await fillDisk(page);
    await pressButton(page, "Share leads");
    await pressRow(page, "Export full CSV");
  },
});

captureLead("lead-detail", { interact: (page) => enterText(page, "Notes", NOTES) });

captureLead("lead-detail-winner", { data: busyWithWinner, ticket: entrants.at(-1).ticket });

captureLead("lead-detail-longest-text", { data: longestText, ticket: 20_000 });

captureLead("lead-detail-notes-too-long", {
  async interact(page) {
    await enterText(page, "Notes", NOTES);
    await enterText(page, "Notes", NOTES.repeat(10));
  },
});

captureLead("lead-detail-write-failure", {
  ticket: 125,
  async interact(page) {
    await fillDisk(page);
    await toggleSwitch(page, "Buyer");
    await enterText(page, "Notes", NOTES);
  },
});

captureLead("lead-detail-withdraw", { interact: (page) => pressButton(page, "Withdraw consent") });

captureLead("lead-detail-delete", { interact: (page) => pressButton(page, "Delete lead") });

captureLead("lead-editor", { interact: (page) => pressButton(page, "Edit email and name") });

captureLead("lead-editor-duplicate", {
  async interact(page) {
    await pressButton(page, "Edit email and name");
    await enterText(page, "Email", busy.leads[17].email);
    await pressButton(page, "Save changes");
  },
});

captureDrawing("drawing-empty", { data: { events: [buildEvent({ rewardMode: "drawing" })] } });

captureDrawing("drawing-spin-only", { data: { events: [buildEvent()] } });

captureDrawing("drawing-ready");

captureDrawing("drawing-rolling", { data: busyWithWinner, interact: startRedraw });

captureDrawing("drawing-winner", {
  data: busyWithWinner,
  async interact(page) {
    await startRedraw(page);
    await advanceSeconds(page, 3);
    await getButton(page, "Redraw").waitFor();
  },
});

captureDrawing("drawing-email-hidden", {
  data: { ...busy, drawingWins: entrants.slice(20, 23).map((lead) => buildWin(lead)) },
  interact: (page) => toggleSwitch(page, "Hide email"),
});

captureDrawing("drawing-exhausted-deleted-winner", {
  data: { ...threeEntrants, drawingWins: buildLeads(4).map((lead) => buildWin(lead)) },
});

captureDrawing("drawing-longest-text", { data: longestText });

captureDrawing("drawing-write-failure", {
  async interact(page) {
    await fillDisk(page);
    await pressButton(page, "Draw a winner");
  },
});
