import { findCurrentEvent, repairEventCounters } from "../domain/event.js";
import { getPageIndex, getPageTicketRange } from "../domain/leadPages.js";
import { upsertRecord } from "../domain/records.js";
import { NewerFormatError } from "./errors.js";
import {
  DEFAULT_COLLECTIONS,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getCollectionKey,
  getLeadPageKey,
  parseCollection,
  parseLeadPage,
  parseLeadPageKeys,
  TRANSIENT_COLLECTIONS,
} from "./format.js";

// Limits the JSON text that is in memory at once to about 1 MB.
const PAGES_PER_READ = 20;

async function checkFormatVersion(asyncStorage, storedKeys) {
  if (!storedKeys.includes(FORMAT_VERSION_KEY)) {
    return;
  }
  const text = await asyncStorage.getItem(FORMAT_VERSION_KEY);
  const message = `formatVersion must be ${FORMAT_VERSION}, received ${text}`;
  if (Number(text) > FORMAT_VERSION) {
    throw new NewerFormatError(message);
  }
  if (Number(text) !== FORMAT_VERSION) {
    throw new Error(message);
  }
}

async function readCollections(asyncStorage, storedKeys) {
  const storedNames = Object.keys(DEFAULT_COLLECTIONS).filter((name) =>
    storedKeys.includes(getCollectionKey(name)),
  );
  const textsByKey = new Map(await asyncStorage.multiGet(storedNames.map(getCollectionKey)));
  const collections = { ...DEFAULT_COLLECTIONS };
  for (const name of storedNames) {
    const value = parseCollection(name, textsByKey.get(getCollectionKey(name)));
    if (value !== null) {
      collections[name] = value;
    } else if (!TRANSIENT_COLLECTIONS.includes(name)) {
      throw new Error(`Collection "${name}" is unreadable`);
    }
  }

  if (!collections.events.every(({ nextTicket }) => Number.isInteger(nextTicket))) {
    throw new Error('Collection "events" has a record whose nextTicket is not an integer');
  }
  // A default in place of lost settings would open PIN Setup to whoever holds the device.
  if (collections.events.length > 0 && !collections.settings.pinHash) {
    throw new Error('Collection "settings" has no pinHash although events are stored');
  }
  if (!storedNames.includes("events") && parseLeadPageKeys(storedKeys).length > 0) {
    throw new Error('Collection "events" is missing although lead pages are stored');
  }
  return collections;
}

/** Resolves with the page of each of `keys`, or null in place of an absent or unreadable one. */
async function readPagesInBatches(asyncStorage, keys) {
  const pages = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += PAGES_PER_READ) {
    const entries = await asyncStorage.multiGet(
      keys.slice(startIndex, startIndex + PAGES_PER_READ),
    );
    pages.push(...entries.map(([, text]) => parseLeadPage(text)));
  }
  return pages;
}

async function readLeadPages(asyncStorage, storedKeys, event) {
  const storedPages = parseLeadPageKeys(storedKeys).filter(({ eventId }) => eventId === event.id);
  const lastPageIndex = Math.max(
    getPageIndex(event.nextTicket - 1),
    ...storedPages.map(({ pageIndex }) => pageIndex),
  );
  const pageIndexes = Array.from({ length: lastPageIndex + 1 }, (_, pageIndex) => pageIndex);
  const keys = pageIndexes.map((pageIndex) => getLeadPageKey(event.id, pageIndex));

  const pages = await readPagesInBatches(asyncStorage, keys);
  return {
    leadPages: pages.map((page) => page ?? []),
    unreadablePageIndexes: pageIndexes.filter((pageIndex) => pages[pageIndex] === null),
  };
}

/** Any ticket of an unreadable page may have been issued, so sign-ups continue after it. */
function skipUnreadablePages(event, unreadablePageIndexes) {
  const firstFreeTickets = unreadablePageIndexes.map(
    (pageIndex) => getPageTicketRange(pageIndex).lastTicket + 1,
  );
  return { ...event, nextTicket: Math.max(event.nextTicket, ...firstFreeTickets) };
}

/**
 * Returns every collection, plus the current event's `leadPages` and `unreadablePageIndexes`.
 * Rejects if a read fails or a collection is unreadable. Writes nothing.
 */
export async function readStoredData(asyncStorage) {
  const storedKeys = await asyncStorage.getAllKeys();
  await checkFormatVersion(asyncStorage, storedKeys);
  const collections = await readCollections(asyncStorage, storedKeys);

  const storedEvent = findCurrentEvent(collections.events);
  if (storedEvent === null) {
    return { ...collections, leadPages: [], unreadablePageIndexes: [] };
  }
  const pages = await readLeadPages(asyncStorage, storedKeys, storedEvent);
  const event = skipUnreadablePages(
    repairEventCounters(storedEvent, pages.leadPages.flat()),
    pages.unreadablePageIndexes,
  );
  return { ...collections, ...pages, events: upsertRecord(collections.events, event) };
}
