import { BRANDING_MAX_LENGTHS, DEFAULT_BRANDING } from "../../src/domain/branding";
import { MAX_EMAIL_LENGTH } from "../../src/domain/email";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "../../src/domain/lead";
import { TICKETS_PER_PAGE } from "../../src/domain/leadPages";
import { DEFAULT_COLLECTIONS, getCollectionKey } from "../../src/storage/format";
import {
  createServices,
  EVENT_FORM,
  launchEventStore,
  launchStore,
  loadNextState,
  resetEvent,
  saveSurvey,
  signUpGuest,
} from "../helpers/storeHarness";

const IOS_MAX_INLINE_LENGTH = 1024;

function isInlineEntry([, text]) {
  return text.length <= IOS_MAX_INLINE_LENGTH;
}

/** Runs an event from a fresh install to its reset. Resolves with the entries of each multiSet. */
async function recordEventWrites() {
  const store = await launchStore(createServices([]));
  const { actions } = store;
  const multiSet = jest.spyOn(store.services.asyncStorage, "multiSet");

  await actions.setPin("2468");
  await actions.buyUpgrade();
  await actions.saveBranding({ ...DEFAULT_BRANDING, logoUri: null });
  await actions.savePaymentHandle({ label: "Venmo", handle: "@juniper" });
  await actions.saveWheelSlot({ label: "Candle", weight: 1, quantity: "" });
  await actions.createEvent(EVENT_FORM);
  await actions.startKiosk();
  await actions.updateDraft("email", "a");
  await signUpGuest(store);
  await actions.dimBrightness();
  await actions.exitKiosk();
  await actions.drawWinner();
  await actions.deleteLead(1);
  await saveSurvey(store);
  await resetEvent(store);
  return multiSet.mock.calls.map(([entries]) => entries);
}

describe("the writes of a whole event", () => {
  test("cover every collection", async () => {
    const writes = await recordEventWrites();

    const expectedKeys = Object.keys(DEFAULT_COLLECTIONS).map(getCollectionKey);
    expect(writes.flat().map(([key]) => key)).toEqual(expect.arrayContaining(expectedKeys));
  });

  test("pad every value except the draft and the format version", async () => {
    const writes = await recordEventWrites();

    const inlineEntries = writes.flat().filter(isInlineEntry);
    expect(new Set(inlineEntries.map(([key]) => key))).toEqual(
      new Set(["boothlight:draft", "boothlight:formatVersion"]),
    );
  });

  test("each hold a small value, which makes iOS write its manifest", async () => {
    const writes = await recordEventWrites();

    expect(writes.filter((entries) => !entries.some(isInlineEntry))).toEqual([]);
  });
});

test("a full page of the longest leads stays within Android's read limit", async () => {
  // JSON escapes this character as 6 bytes, the most for one UTF-16 code unit.
  const buildText = (length) => "\u0001".repeat(length);
  const notes = buildText(MAX_NOTES_LENGTH);
  const businessName = buildText(BRANDING_MAX_LENGTHS.businessName);
  const store = await launchEventStore({ branding: { businessName } });

  for (let ticket = 1; ticket <= TICKETS_PER_PAGE; ticket += 1) {
    const email = `${ticket}@example.com`.padStart(MAX_EMAIL_LENGTH, "語");
    const name = buildText(MAX_NAME_LENGTH);
    await signUpGuest(store, { email, name, consent: "updates", reward: "spin" });
    await store.actions.setLeadNotes(ticket, notes);
  }

  const storedLeads = (await loadNextState(store)).leadPages.flat();
  expect(storedLeads.filter((lead) => lead.notes === notes)).toHaveLength(TICKETS_PER_PAGE);
});
