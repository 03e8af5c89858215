export const MAX_EMAIL_LENGTH = 254;

const ZERO_WIDTH_CHARACTERS = /[\u200b-\u200f\u2060\ufeff]/g;
const LOCAL_PART_SEGMENT = /^[\p{L}\p{M}\d!#$%&'*+/=?^_`{|}~-]+$/u;
const DOMAIN_LABEL = /^[\p{L}\p{M}\d-]+$/u;

function isValidDomainLabel(label) {
  return DOMAIN_LABEL.test(label) && !label.startsWith("-") && !label.endsWith("-");
}

function validateEmail(email) {
  if (email === "") return "Enter an email address.";
  if (email.length > MAX_EMAIL_LENGTH) {
    return `An email can't be longer than ${MAX_EMAIL_LENGTH} characters.`;
  }
  if (/\s/.test(email)) return "An email can't contain spaces.";
  if (email.includes(",")) return "Use a dot instead of the comma.";

  const parts = email.split("@");
  if (parts.length === 1) return "Add the @ part, like you@example.com.";
  if (parts.length > 2) return "An email has only one @.";

  const [localPart, domain] = parts;
  if (localPart === "") return "Add the part before the @.";
  if (domain === "") return "Add the part after the @, like gmail.com.";

  const segments = localPart.split(".");
  const labels = domain.split(".");
  if (segments.includes("") || labels.includes("")) return "That email has an extra dot.";
  if (!segments.every((segment) => LOCAL_PART_SEGMENT.test(segment))) {
    return "Check for a stray symbol before the @.";
  }
  if (!labels.every(isValidDomainLabel)) return "Check for a stray symbol after the @.";
  if (labels.length < 2 || !/^\D{2}/.test(labels.at(-1))) return "Add the ending, like .com.";
  return null;
}

/** Returns `{ email }`, trimmed and lowercased, or `{ error }` with a message for the user. */
export function parseEmail(text) {
  const email = text
    .normalize("NFKC")
    .replace(ZERO_WIDTH_CHARACTERS, "")
    // The iOS keyboard substitutes a typographic apostrophe for the ASCII one.
    .replace(/[‘’]/g, "'")
    .trim()
    .toLowerCase();
  const error = validateEmail(email);
  return error ? { error } : { email };
}
