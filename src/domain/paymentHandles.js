import { buildPaymentUrl, PHONE_NUMBER } from "./paymentLinks.js";
import { normalizeWhitespace } from "./text.js";
import { buildParseResult, validateText } from "./validation.js";

export const MAX_HANDLE_COUNT = 6;
const MAX_LABEL_LENGTH = 24;
const MAX_HANDLE_LENGTH = 200;

const PARTIAL_LINK_PATTERN = /^www\.|\//i;
const LINK_REASON = "A QR code needs a full payment link that starts with https://";
const PHONE_NUMBER_REASON = "A phone number has no link. Guests type it into their app.";

const TEXT_ONLY_REASONS_BY_LABEL = new Map([
  ["Cash App", "A QR code needs your $Cashtag: up to 20 letters or digits, at least one a letter."],
  ["Venmo", "A QR code needs your username: 5 to 30 letters, digits, hyphens or underscores."],
  ["PayPal", "A QR code needs your PayPal.Me name, not an email: up to 20 letters or digits."],
  ["Zelle", "A Zelle email or phone number has no link. Guests type it into their bank's app."],
]);

export function parseHandleForm(form) {
  const label = normalizeWhitespace(form.label);
  const handle = normalizeWhitespace(form.handle);
  return buildParseResult(
    { label, handle },
    {
      label: validateText(label, {
        maxLength: MAX_LABEL_LENGTH,
        requiredMessage: "Name the app or way to pay.",
      }),
      handle: validateText(handle, {
        maxLength: MAX_HANDLE_LENGTH,
        requiredMessage: "Enter your handle or payment link.",
      }),
    },
  );
}

function getTextOnlyReason({ label, handle }) {
  if (PARTIAL_LINK_PATTERN.test(handle.trim())) {
    return LINK_REASON;
  }
  if (PHONE_NUMBER.test(handle.trim())) {
    return PHONE_NUMBER_REASON;
  }
  return TEXT_ONLY_REASONS_BY_LABEL.get(label) ?? LINK_REASON;
}

/**
 * Returns `{ url }` if the handle gets a QR code, or else `{ textOnlyReason }`. Returns null if
 * `form.handle` cannot be saved, which keeps text that exceeds a QR code's capacity out of one.
 */
export function buildHandlePreview(form) {
  if (parseHandleForm(form).fieldErrors?.handle) {
    return null;
  }
  const url = buildPaymentUrl(form);
  return url === null ? { textOnlyReason: getTextOnlyReason(form) } : { url };
}
