import { buildLeads } from "../../dev/records";
import { getPageIndex } from "../../src/domain/leadPages";
import { getLeadPageKey } from "../../src/storage/format";
import { getBackupPath } from "../../src/store/filePaths";
import { selectRecoveryBackups } from "../../src/store/selectors";
import { parseEventCsv } from "../helpers/parseCsv";
import { EVENT_ID, launchEventStore, launchStore, signUpGuest } from "../helpers/storeHarness";

const LEADS = buildLeads(210);

/** Launches with a backup of LEADS and `text` as one page. Undefined `text` removes the key. */
async function launchWithPageText({ pageIndex = 1, text, event }) {
  const { actions, services } = await launchEventStore({ leads: LEADS, event });
  await actions.backUpLeads();
  const key = getLeadPageKey(EVENT_ID, pageIndex);
  if (text === undefined) {
    services.asyncStorage.disk.delete(key);
  } else {
    services.asyncStorage.disk.set(key, text);
  }
  return launchStore(services);
}

describe.each([
  ["a middle page", 1],
  ["the last page", 2],
])("%s", (description, pageIndex) => {
  test.each([
    ["is truncated", '[{"id":"lead-101","ema'],
    ["is an empty string", ""],
    ["holds records that are not leads", '[{"id":1},null]'],
    ["has a key but no value", null],
    ["has lost its key", undefined],
  ])("is reported as unreadable if it %s", async (condition, text) => {
    const store = await launchWithPageText({ pageIndex, text });

    expect(store.getState().unreadablePageIndexes).toEqual([pageIndex]);
  });

  test("leaves the other leads exportable when it is corrupt", async () => {
    const store = await launchWithPageText({ pageIndex, text: "[{" });

    const { path } = await store.actions.exportEventCsv();

    const { leads } = parseEventCsv(store.services.cacheFiles.files.get(path).text);
    const expectedLeads = LEADS.filter(({ ticket }) => getPageIndex(ticket) !== pageIndex);
    expect(leads.map(({ email }) => email)).toEqual(expectedLeads.map(({ email }) => email));
  });

  test("is not overwritten when it is corrupt", async () => {
    const store = await launchWithPageText({ pageIndex, text: "[{" });

    await signUpGuest(store);
    await store.actions.setLeadNotes(1, "Call back");
    await store.actions.deleteLead(2);

    expect(store.services.asyncStorage.disk.get(getLeadPageKey(EVENT_ID, pageIndex))).toBe("[{");
  });
});

test.each([
  { pageIndex: 1, expectedTicket: 211 },
  { pageIndex: 2, expectedTicket: 301 },
])(
  "with page $pageIndex corrupt, sign-ups continue at ticket $expectedTicket",
  async ({ pageIndex, expectedTicket }) => {
    const store = await launchWithPageText({ pageIndex, text: "[{" });

    expect((await signUpGuest(store)).ticket).toBe(expectedTicket);
  },
);

describe("with leads missing", () => {
  test("an export cannot be confirmed", async () => {
    const store = await launchWithPageText({ text: "[{" });

    const { error } = await store.actions.confirmExport();

    expect(error).toBe("That file is missing the leads that couldn't be read.");
  });

  test("an earlier confirmation does not allow Close and Reset", async () => {
    const event = { exportConfirmedAt: "2027-04-17T20:00:00.000Z" };
    const store = await launchWithPageText({ text: "[{", event });

    const { error } = await store.actions.closeAndReset();

    expect(error).toBe("Export the CSV before you reset.");
  });

  test("the backup is not replaced", async () => {
    const store = await launchWithPageText({ text: "[{" });

    await signUpGuest(store);
    await store.actions.exportEventCsv();
    await store.actions.backUpLeads();

    const { text } = store.services.documentFiles.files.get(getBackupPath(EVENT_ID));
    expect(parseEventCsv(text).leads).toHaveLength(LEADS.length);
  });

  test("the backup is offered for recovery", async () => {
    const store = await launchWithPageText({ text: "[{" });

    expect(selectRecoveryBackups(store.getState())).toMatchObject([{ eventId: EVENT_ID }]);
  });
});
