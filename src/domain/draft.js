import { MAX_EMAIL_LENGTH } from "./email.js";
import { MAX_NAME_LENGTH } from "./lead.js";

const EMPTY_DRAFT_VALUES = { email: "", name: "", consent: "none" };

// One character over each limit: a large paste stays cheap to store, and still fails validation
// instead of being saved truncated.
const MAX_VALUE_LENGTHS = { email: MAX_EMAIL_LENGTH + 1, name: MAX_NAME_LENGTH + 1 };

/** `draft` is an array of `{ field, value, updatedAt }`. Returns `{ email, name, consent }`. */
export function getDraftValues(draft) {
  const entries = draft.map(({ field, value }) => [field, value]);
  return { ...EMPTY_DRAFT_VALUES, ...Object.fromEntries(entries) };
}

export function upsertDraftEntry(draft, { field, value, updatedAt }) {
  return [
    ...draft.filter((entry) => entry.field !== field),
    { field, value: value.slice(0, MAX_VALUE_LENGTHS[field]), updatedAt },
  ];
}
