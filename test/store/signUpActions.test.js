import { buildLeads } from "../../dev/records";
import { getDraftValues } from "../../src/domain/draft";
import { getCollectionKey, getLeadPageKey } from "../../src/storage/format";
import {
  EVENT_ID,
  launchEventStore,
  listTickets,
  loadNextState,
  signUpGuest,
} from "../helpers/storeHarness";

const ONE_MEGABYTE = 1024 * 1024;

test("a sign-up writes its page, the event and the cleared draft in one multiSet", async () => {
  const store = await launchEventStore({ leads: buildLeads(150) });
  const multiSet = jest.spyOn(store.services.asyncStorage, "multiSet");

  await signUpGuest(store);

  const keysByCall = multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key));
  expect(keysByCall).toEqual([
    [getLeadPageKey(EVENT_ID, 1), ...["events", "draft", "formatVersion"].map(getCollectionKey)],
  ]);
});

test("a sign-up has no ticket until its write resolves", async () => {
  const store = await launchEventStore({ leads: buildLeads(1) });
  jest.spyOn(store.services.asyncStorage, "multiSet").mockReturnValue(new Promise(() => {}));
  const onResult = jest.fn();

  signUpGuest(store).then(onResult);
  await jest.runAllTimersAsync();

  expect(onResult).not.toHaveBeenCalled();
});

describe("two concurrent sign-ups", () => {
  test("with one email share one ticket", async () => {
    const store = await launchEventStore();

    const results = await Promise.all([signUpGuest(store), signUpGuest(store)]);

    expect(results).toMatchObject([
      { ticket: 1, isDuplicate: false },
      { ticket: 1, isDuplicate: true },
    ]);
  });

  test.each([0, 99])("after %i leads are both stored, with their own tickets", async (count) => {
    const store = await launchEventStore({ leads: buildLeads(count) });

    await Promise.all([
      signUpGuest(store, { email: "ana@example.com" }),
      signUpGuest(store, { email: "ben@example.com" }),
    ]);

    expect(listTickets(await loadNextState(store)).slice(count)).toEqual([count + 1, count + 2]);
  });
});

describe("the limit of 20,000 leads", () => {
  const leads = buildLeads(20_000);

  test("accepts the last lead", async () => {
    const store = await launchEventStore({ leads: leads.slice(0, -1) });

    expect((await signUpGuest(store)).ticket).toBe(20_000);
  });

  test("refuses the next lead", async () => {
    const store = await launchEventStore({ leads });

    expect((await signUpGuest(store)).error).toBe(
      "This event's list is full. Please tell the vendor.",
    );
  });

  test("does not keep a returning guest from the existing ticket", async () => {
    const store = await launchEventStore({ leads });

    const result = await signUpGuest(store, { email: leads[6].email });

    expect(result).toMatchObject({ isDuplicate: true, ticket: 7 });
  });

  test("does not count deleted leads", async () => {
    const store = await launchEventStore({ leads: leads.slice(1) });

    expect((await signUpGuest(store)).ticket).toBe(20_001);
  });
});

describe("a paste of 1 MB", () => {
  test.each([
    ["email", "An email can't be longer than 254 characters."],
    ["name", "Use 80 characters or fewer."],
  ])("in the %s field is refused instead of being saved truncated", async (field, message) => {
    const store = await launchEventStore();
    await store.actions.updateDraft("email", "ana@example.com");
    await store.actions.updateDraft(field, "ana@example.com".padEnd(ONE_MEGABYTE, "m"));

    const result = await signUpGuest(store, getDraftValues(store.getState().draft));

    expect(result.fieldErrors).toEqual({ [field]: message });
  });

  test.each([
    ["letters", "a"],
    ["quotes", '"'],
    ["emoji", "🎁"],
    ["control characters", "\u0001"],
  ])("of %s leaves a draft that fits in the iOS manifest", async (description, character) => {
    const store = await launchEventStore();
    const text = "".padEnd(ONE_MEGABYTE, character);

    await store.actions.updateDraft("consent", "raffleOnly");
    await store.actions.updateDraft("email", text);
    await store.actions.updateDraft("name", text);

    const storedDraft = store.services.asyncStorage.disk.get(getCollectionKey("draft"));
    expect(storedDraft.length).toBeLessThanOrEqual(1024);
  });

  test("in a lead's notes is refused", async () => {
    const store = await launchEventStore({ leads: buildLeads(1) });

    const { error } = await store.actions.setLeadNotes(1, "a".repeat(ONE_MEGABYTE));

    expect(error).toBe("Use 500 characters or fewer.");
  });
});
