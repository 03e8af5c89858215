import { buildLeads } from "../../dev/records";
import {
  DEFAULT_COLLECTIONS,
  FORMAT_VERSION_KEY,
  getCollectionKey,
  getLeadPageKey,
  TRANSIENT_COLLECTIONS,
} from "../../src/storage/format";
import { ANDROID_READ_LIMIT_BYTES } from "../helpers/createFaultyStorage";
import {
  attemptWrites,
  createEventServices,
  createServices,
  EVENT_ID,
  launchStore,
  listTickets,
  loadNextState,
} from "../helpers/storeHarness";

const EVENTS_KEY = getCollectionKey("events");
const SETTINGS_KEY = getCollectionKey("settings");
const PAGE_KEY = getLeadPageKey(EVENT_ID, 0);

test("empty storage loads as a fresh install", async () => {
  const store = await launchStore(createServices([]));

  expect(store.getState()).toMatchObject({ ...DEFAULT_COLLECTIONS, loadStatus: "ready" });
});

test.each(TRANSIENT_COLLECTIONS)(
  "a truncated %s collection leaves the leads usable",
  async (name) => {
    const services = createEventServices({ leads: buildLeads(3) });
    services.asyncStorage.disk.set(getCollectionKey(name), '[{"id":');

    const store = await launchStore(services);

    expect(listTickets(store.getState())).toEqual([1, 2, 3]);
  },
);

test.each(Object.keys(DEFAULT_COLLECTIONS).filter((name) => !TRANSIENT_COLLECTIONS.includes(name)))(
  "a truncated %s collection fails the load",
  async (name) => {
    const services = createEventServices();
    services.asyncStorage.disk.set(getCollectionKey(name), '[{"id":');

    const store = await launchStore(services);

    expect(store.getState().loadStatus).toBe("failed");
  },
);

describe.each([
  ["events that are not JSON", (disk) => disk.set(EVENTS_KEY, "\u0000\u0000")],
  ["events that are not an array", (disk) => disk.set(EVENTS_KEY, "{}")],
  ["an event without nextTicket", (disk) => disk.set(EVENTS_KEY, '[{"id":"event-1"}]')],
  ["an events key without a value", (disk) => disk.set(EVENTS_KEY, null)],
  ["lead pages without events", (disk) => disk.delete(EVENTS_KEY)],
  ["settings without their fields", (disk) => disk.set(SETTINGS_KEY, "{}")],
  ["events without settings", (disk) => disk.delete(SETTINGS_KEY)],
  ["a format version that is not a number", (disk) => disk.set(FORMAT_VERSION_KEY, "x")],
  [
    "a value over Android's read limit",
    (disk) => disk.set(PAGE_KEY, "[]".padEnd(ANDROID_READ_LIMIT_BYTES + 1)),
  ],
])("storage with %s", (description, corruptDisk) => {
  function createCorruptServices() {
    const services = createEventServices({ leads: buildLeads(3) });
    corruptDisk(services.asyncStorage.disk);
    return services;
  }

  test("fails the load", async () => {
    const store = await launchStore(createCorruptServices());

    expect(store.getState().loadStatus).toBe("failed");
  });

  test("is never overwritten", async () => {
    const services = createCorruptServices();
    const expectedDisk = new Map(services.asyncStorage.disk);

    await attemptWrites(await launchStore(services));

    expect(services.asyncStorage.disk).toEqual(expectedDisk);
  });
});

describe.each([FORMAT_VERSION_KEY, SETTINGS_KEY, PAGE_KEY])("after a failed read of %s", (key) => {
  function launchWithFailedRead() {
    const services = createEventServices({ leads: buildLeads(3) });
    services.asyncStorage.failNextRead(key);
    return launchStore(services);
  }

  test("nothing is written", async () => {
    const store = await launchWithFailedRead();
    const expectedDisk = new Map(store.services.asyncStorage.disk);

    await attemptWrites(store);

    expect(store.services.asyncStorage.disk).toEqual(expectedDisk);
  });

  test("the same process does not read again", async () => {
    const store = await launchWithFailedRead();
    const getAllKeys = jest.spyOn(store.services.asyncStorage, "getAllKeys");

    await store.actions.loadStoredData();

    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test("the next launch has every lead", async () => {
    const store = await launchWithFailedRead();

    await attemptWrites(store);

    expect(listTickets(await loadNextState(store))).toEqual([1, 2, 3]);
  });
});
