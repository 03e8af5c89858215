import { countCharacters } from "./text.js";

/** Returns a message if `text` is too long, or is empty while `requiredMessage` is set. */
export function validateText(text, { maxLength, requiredMessage = null }) {
  if (text === "") {
    return requiredMessage;
  }
  return countCharacters(text) > maxLength ? `Use ${maxLength} characters or fewer.` : null;
}

export function isIntegerInRange(value, min, max) {
  return Number.isInteger(value) && value >= min && value <= max;
}

/**
 * Builds the result of a form parser: `{ fieldErrors }` if any entry of `messagesByField` holds a
 * message, otherwise `{ values }`.
 */
export function buildParseResult(values, messagesByField) {
  const errorEntries = Object.entries(messagesByField).filter(([, message]) => message);
  return errorEntries.length > 0 ? { fieldErrors: Object.fromEntries(errorEntries) } : { values };
}
