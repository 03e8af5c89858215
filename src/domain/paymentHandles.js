import { normalizeWhitespace } from "./text.js";
import { buildParseResult, validateText } from "./validation.js";

export const MAX_HANDLE_COUNT = 6;
const MAX_LABEL_LENGTH = 24;
const MAX_HANDLE_LENGTH = 200;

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
