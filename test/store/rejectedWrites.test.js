import { buildLead, buildLeads, buildWin } from "../../dev/records";
import { getCollectionKey, getLeadPageKey } from "../../src/storage/format";
import { createAppStore } from "../../src/store/createAppStore";
import { selectIsExportConfirmed } from "../../src/store/selectors";
import {
  createEventServices,
  EVENT_FORM,
  EVENT_ID,
  launchEventStore,
  launchStore,
  listTickets,
  loadNextState,
  resetEvent,
  signUpGuest,
} from "../helpers/storeHarness";

function applyAndRejectNextWrite(store) {
  store.services.asyncStorage.interruptWrite({ isApplied: () => true });
}

/** Resolves with a relaunched store whose stored `nextTicket` is still 2, although #2 exists. */
async function crashAfterPageOfSecondSignUp(fields) {
  const store = await launchEventStore({ leads: buildLeads(1) });
  store.services.asyncStorage.interruptWrite({
    isApplied: (key) => key === getLeadPageKey(EVENT_ID, 0),
    isCrash: true,
  });
  await signUpGuest(store, fields);
  return launchStore(store.services);
}

describe("a write that is rejected although it reached the disk", () => {
  test.each([
    ["delete", (store) => store.actions.deleteLead(1)],
    ["reset", resetEvent],
  ])("does not %s a lead whose guest then sees the ticket again", async (name, removeLead) => {
    const store = await launchEventStore({ leads: [buildLead({ email: "ana@example.com" })] });
    applyAndRejectNextWrite(store);
    await removeLead(store);

    const { ticket } = await signUpGuest(store, { email: "ana@example.com" });

    expect(listTickets(await loadNextState(store))).toEqual([ticket]);
  });

  test("does not confirm an export that lacks a later edit", async () => {
    const store = await launchEventStore({ leads: buildLeads(1) });
    applyAndRejectNextWrite(store);
    await store.actions.confirmExport();

    await store.actions.setLeadNotes(1, "Call back");

    expect(selectIsExportConfirmed(await loadNextState(store))).toBe(false);
  });
});

describe("after a crash that stored a sign-up's page but not its event", () => {
  test("the same guest is shown the stored ticket", async () => {
    const store = await crashAfterPageOfSecondSignUp({ email: "ana@example.com" });

    const result = await signUpGuest(store, { email: "ana@example.com" });

    expect(result).toMatchObject({ isDuplicate: true, ticket: 2 });
  });

  test("the ticket stays used once its lead is deleted", async () => {
    const store = await crashAfterPageOfSecondSignUp();
    await store.actions.deleteLead(2);

    const result = await signUpGuest(await launchStore(store.services));

    expect(result.ticket).toBe(3);
  });

  test("the prize counts against its stock", async () => {
    const store = await crashAfterPageOfSecondSignUp({ reward: "spin" });

    const { events, leadPages } = store.getState();

    expect(events[0].prizeWinCounts).toEqual({ [leadPages[0][1].prizeSlotId]: 1 });
  });
});

describe("on a full disk", () => {
  async function launchWithFullDisk() {
    const store = await launchEventStore({ leads: [buildLead({ email: "ana@example.com" })] });
    store.services.asyncStorage.setDiskFull(true);
    return store;
  }

  test("a sign-up reports the failure and shows no ticket", async () => {
    const result = await signUpGuest(await launchWithFullDisk());

    expect(result).toEqual({
      ok: false,
      isWriteFailure: true,
      error: expect.stringContaining("Free up space"),
    });
  });

  test("the typed text stays in memory", async () => {
    const store = await launchWithFullDisk();
    await store.actions.updateDraft("email", "new@example.com");

    await signUpGuest(store);

    expect(store.getState().draft).toMatchObject([{ value: "new@example.com" }]);
  });

  test("a returning guest still sees the existing ticket", async () => {
    const store = await launchWithFullDisk();
    await store.actions.updateDraft("email", "ana@example.com");

    const result = await signUpGuest(store, { email: "ana@example.com" });

    expect(result).toMatchObject({ ok: true, ticket: 1 });
  });

  test("the kiosk lock is stored by the first write after space is freed", async () => {
    const store = await launchWithFullDisk();
    await store.actions.resumeKiosk();

    store.services.asyncStorage.setDiskFull(false);
    await store.actions.updateDraft("email", "a");

    expect((await loadNextState(store)).kiosk.isLocked).toBe(true);
  });
});

test("a write refused before loading never replaces stored values with defaults", async () => {
  const services = createEventServices({ settings: { dimDelaySec: 300 } });
  const store = createAppStore(services);
  await store.actions.setDimDelay(600);
  await store.actions.loadStoredData();

  await signUpGuest(store);

  expect((await launchStore(services)).getState().settings.dimDelaySec).toBe(300);
});

test("a new event does not inherit the wins of an unfinished reset", async () => {
  const lead = buildLead();
  const store = await launchEventStore({ leads: [lead], drawingWins: [buildWin(lead)] });
  const { interruptWrite } = store.services.asyncStorage;
  interruptWrite({ skipCount: 1 });
  await resetEvent(store);

  interruptWrite({ isApplied: (key) => key === getCollectionKey("events"), isCrash: true });
  await store.actions.createEvent(EVENT_FORM);

  expect((await loadNextState(store)).drawingWins).toEqual([]);
});
