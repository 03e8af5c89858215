import { DEFAULT_BRANDING } from "../domain/branding.js";
import { NO_PIN_FAILURES } from "../domain/pin.js";
import { DEFAULT_SETTINGS } from "../domain/settings.js";
import { DEFAULT_WHEEL_SLOTS } from "../domain/wheel.js";

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = "boothlight:formatVersion";

/** Each collection has one key. The value is what the collection holds until its first write. */
export const DEFAULT_COLLECTIONS = {
  settings: DEFAULT_SETTINGS,
  events: [],
  surveys: [],
  drawingWins: [],
  wheelSlots: DEFAULT_WHEEL_SLOTS,
  paymentHandles: [],
  branding: DEFAULT_BRANDING,
  draft: [],
  kiosk: { isLocked: false },
  pinAttempts: NO_PIN_FAILURES,
  brightness: { levelBeforeDim: null },
};

/** The app discards these within minutes anyway, so an unparsable one must not block the leads. */
export const TRANSIENT_COLLECTIONS = ["draft", "brightness"];

// iOS keeps a value of up to 1,024 characters in its manifest and a longer one in its own file.
// When a value shrinks below that size, iOS deletes the file before it writes the manifest, and a
// crash in between loses the value. Padding keeps every value in its own file.
const MIN_VALUE_LENGTH = 1025;

const LEAD_PAGE_KEY = /^boothlight:leads:(.+):(\d+)$/;

export function getCollectionKey(name) {
  return `boothlight:${name}`;
}

export function getLeadPageKey(eventId, pageIndex) {
  return `boothlight:leads:${eventId}:${pageIndex}`;
}

/** Returns `{ key, eventId, pageIndex }` for each of `keys` that names a lead page. */
export function parseLeadPageKeys(keys) {
  return keys
    .map((key) => LEAD_PAGE_KEY.exec(key))
    .filter((match) => match !== null)
    .map(([key, eventId, pageIndex]) => ({ key, eventId, pageIndex: Number(pageIndex) }));
}

function serializePadded(value) {
  return JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
}

/** Returns a `[key, text]` entry. The draft is not padded, because every keystroke writes it. */
export function serializeCollection(name, value) {
  const text = name === "draft" ? JSON.stringify(value) : serializePadded(value);
  return [getCollectionKey(name), text];
}

/** Returns a `[key, text]` entry. */
export function serializeLeadPage({ eventId, pageIndex, leads }) {
  return [getLeadPageKey(eventId, pageIndex), serializePadded(leads)];
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isRecord(value) {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Returns null if `text` is not JSON with the shape of the collection `name`. */
export function parseCollection(name, text) {
  const value = parseJson(text);
  const defaultValue = DEFAULT_COLLECTIONS[name];
  const isValid = Array.isArray(defaultValue)
    ? Array.isArray(value) && value.every(isRecord)
    : isRecord(value) && Object.keys(defaultValue).every((field) => field in value);
  return isValid ? value : null;
}

/** Returns null if `text` is not a JSON array of leads. */
export function parseLeadPage(text) {
  const value = parseJson(text);
  const isLead = (lead) => Number.isInteger(lead?.ticket) && typeof lead.email === "string";
  return Array.isArray(value) && value.every(isLead) ? value : null;
}
