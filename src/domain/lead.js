import { parseEmail } from "./email.js";
import { normalizeWhitespace } from "./text.js";
import { buildParseResult, validateText } from "./validation.js";

export const MAX_LEAD_COUNT = 20_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;

/** Parses the `email` and `name` of a lead. An empty name becomes null. */
export function parseContactForm(form) {
  const { email, error } = parseEmail(form.email);
  const name = normalizeWhitespace(form.name);
  return buildParseResult(
    { email, name: name || null },
    { email: error, name: validateText(name, { maxLength: MAX_NAME_LENGTH }) },
  );
}

export function validateNotes(notes) {
  return validateText(notes, { maxLength: MAX_NOTES_LENGTH });
}
