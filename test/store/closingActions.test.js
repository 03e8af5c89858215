import { buildLeads, buildWin } from "../../dev/records";
import { selectIsExportConfirmed } from "../../src/store/selectors";
import {
  EVENT_FORM,
  launchEventStore,
  launchStore,
  loadNextState,
  resetEvent,
  saveSurvey,
  signUpGuest,
} from "../helpers/storeHarness";

const LEADS = buildLeads(150);

async function launchWithGuestData() {
  const store = await launchEventStore({ leads: LEADS, drawingWins: [buildWin(LEADS[0])] });
  await store.actions.updateDraft("email", "draft@example.com");
  await store.actions.backUpLeads();
  return store;
}

function readAllStoredText({ asyncStorage, documentFiles }) {
  return JSON.stringify([...asyncStorage.disk, ...documentFiles.files]);
}

test("a reset leaves no guest data in storage or in a backup", async () => {
  const store = await launchWithGuestData();

  await resetEvent(store);

  expect(readAllStoredText(store.services)).not.toMatch(/@example\.com|lead-\d/);
});

test.each([1, 2])("a launch finishes a reset that crashed after write %i", async (skipCount) => {
  const store = await launchWithGuestData();
  store.services.asyncStorage.interruptWrite({ skipCount, isCrash: true });
  await resetEvent(store);

  await launchStore(store.services);

  expect(readAllStoredText(store.services)).not.toMatch(/@example\.com|lead-\d/);
});

test("a reset whose first write fails deletes nothing", async () => {
  const store = await launchWithGuestData();
  const expectedText = readAllStoredText(store.services);
  store.services.asyncStorage.interruptWrite();

  await resetEvent(store);

  expect(readAllStoredText(store.services)).toBe(expectedText);
});

test("a sign-up queued before Close and Reset cancels it", async () => {
  const store = await launchEventStore();
  await store.actions.confirmExport();

  signUpGuest(store);
  const { error } = await store.actions.closeAndReset();

  expect(error).toBe("Export the CSV before you reset.");
});

test.each([
  ["a sign-up", signUpGuest],
  ["a note", ({ actions }) => actions.setLeadNotes(1, "Call back")],
  ["a delete", ({ actions }) => actions.deleteLead(1)],
  ["a draw", ({ actions }) => actions.drawWinner()],
  ["a survey", saveSurvey],
  ["an event edit", ({ actions }) => actions.updateEvent(EVENT_FORM)],
])("%s withdraws the stored export confirmation", async (description, changeData) => {
  const event = { exportConfirmedAt: "2027-04-17T20:00:00.000Z" };
  const store = await launchEventStore({ event, leads: buildLeads(1) });

  await changeData(store);

  expect(selectIsExportConfirmed(await loadNextState(store))).toBe(false);
});

test.each([
  ["saveSurvey", saveSurvey],
  ["reopenEvent", ({ actions }) => actions.reopenEvent()],
  ["confirmExport", ({ actions }) => actions.confirmExport()],
  ["updateEvent", ({ actions }) => actions.updateEvent(EVENT_FORM)],
  ["resetWithoutExport", resetEvent],
])("%s is refused when it is queued behind a reset", async (name, runAction) => {
  const store = await launchEventStore();

  const [, result] = await Promise.all([resetEvent(store), runAction(store)]);

  expect(result).toEqual({ ok: false, error: "This event is already closed." });
});
