// Runs the real store without screens or native modules.
import { createFakeBilling } from "../../dev/billing.fake.js";
import { buildEvent, buildStorageEntries } from "../../dev/records.js";
import { createAppStore } from "../../src/store/createAppStore.js";
import { createFaultyStorage } from "./createFaultyStorage.js";
import { createMemoryFileStore } from "./createMemoryFileStore.js";
import { createSeededCrypto } from "./createSeededCrypto.js";

export const EVENT_ID = buildEvent().id;

export const EVENT_FORM = {
  name: "Night Market",
  venueType: "craftMarket",
  startDate: "2027-05-01",
  rewardMode: "choice",
  grandPrize: "",
};

const SURVEY_FORM = {
  venueRating: 4,
  conditions: "Sunny",
  totalSales: "500",
  boothFee: "100",
  cogs: "50",
  otherCosts: "50",
};

/** Creates the store's services, which outlive a launch. `entries` fill AsyncStorage. */
export function createServices(entries) {
  return {
    asyncStorage: createFaultyStorage(entries),
    billing: createFakeBilling(),
    brightness: { getLevel: async () => 1, setLevel: async () => {}, restoreLevel: async () => {} },
    cacheFiles: createMemoryFileStore(),
    crypto: createSeededCrypto("store"),
    documentFiles: createMemoryFileStore(),
  };
}

/** Stores an open event, whose fields `event` overrides. `data` is as for `buildStorageEntries`. */
export function createEventServices({ event, ...data } = {}) {
  return createServices(buildStorageEntries({ events: [buildEvent(event)], ...data }));
}

/** Starts a new process. Resolves with its loaded store, which also holds `services`. */
export async function launchStore(services) {
  services.asyncStorage.restartProcess();
  const store = createAppStore(services);
  await store.actions.loadStoredData();
  return { ...store, services };
}

export function launchEventStore(data) {
  return launchStore(createEventServices(data));
}

/** Resolves with the state of the launch that follows `store`. */
export async function loadNextState(store) {
  return (await launchStore(store.services)).getState();
}

export function signUpGuest(store, fields) {
  const form = { email: "new@example.com", name: "", consent: "none", reward: "drawing" };
  return store.actions.signUp({ ...form, ...fields });
}

export function saveSurvey(store) {
  return store.actions.saveSurvey(SURVEY_FORM, { groupingSeparator: "," });
}

export function resetEvent(store) {
  return store.actions.resetWithoutExport({ confirmation: "RESET" });
}

export function listTickets(state) {
  return state.leadPages.flat().map(({ ticket }) => ticket);
}

/** Calls one action for each way in which the store changes storage. */
export async function attemptWrites({ actions }) {
  await actions.setPin("2468");
  await actions.createEvent(EVENT_FORM);
  await actions.updateDraft("email", "a");
  await actions.purgeClosedEvents();
}
