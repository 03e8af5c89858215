import { MAX_EMAIL_LENGTH } from "./email.js";
import { MAX_NAME_LENGTH } from "./lead.js";
import { truncateText } from "./text.js";

const EMPTY_DRAFT_VALUES = { email: "", name: "", consent: "none" };

// Long enough for a device to restart while the guest waits.
const DRAFT_LIFETIME_MS = 10 * 60_000;

// One character over each limit: a large paste stays cheap to store, and still fails validation
// instead of being saved truncated.
const MAX_VALUE_LENGTHS = { email: MAX_EMAIL_LENGTH + 1, name: MAX_NAME_LENGTH + 1 };

// JSON escapes most of these as six characters. The stored draft is not padded, so it must stay
// short enough for the iOS manifest (see MIN_VALUE_LENGTH in storage/format.js).
const CONTROL_CHARACTERS = /[\u0000-\u001f]/g;

/** `draft` is an array of `{ field, value, updatedAt }`. Returns `{ email, name, consent }`. */
export function getDraftValues(draft) {
  const entries = draft.map(({ field, value }) => [field, value]);
  return { ...EMPTY_DRAFT_VALUES, ...Object.fromEntries(entries) };
}

/** True if the guest who typed `draft` has surely left, so that it must not show to the next. */
export function isDraftExpired(draft, nowMs) {
  const isEntryExpired = ({ updatedAt }) => nowMs - Date.parse(updatedAt) > DRAFT_LIFETIME_MS;
  return draft.length > 0 && draft.every(isEntryExpired);
}

export function upsertDraftEntry(draft, { field, value, updatedAt }) {
  const maxLength = MAX_VALUE_LENGTHS[field] ?? Infinity;
  const storedValue = truncateText(value, maxLength).replace(CONTROL_CHARACTERS, " ");
  return [
    ...draft.filter((entry) => entry.field !== field),
    { field, value: storedValue, updatedAt },
  ];
}
