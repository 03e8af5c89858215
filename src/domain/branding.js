import { normalizeWhitespace } from "./text.js";
import { buildParseResult, validateText } from "./validation.js";

export const BRANDING_MAX_LENGTHS = {
  businessName: 40,
  headline: 48,
  contactDetails: 120,
  customRules: 1000,
};

export const DEFAULT_BRANDING = {
  businessName: "",
  headline: "",
  logoFileName: null,
  themeId: "midnight",
  contactDetails: "",
  customRules: "",
};

// Non-breaking spaces make each headline wrap at its comma.
const DEFAULT_HEADLINES = {
  spin: "Sign up, spin\u00a0to\u00a0win",
  drawing: "Sign up, enter\u00a0to\u00a0win",
  choice: "Sign up, play\u00a0to\u00a0win",
};

export function getHeadline({ headline }, rewardMode) {
  return headline || DEFAULT_HEADLINES[rewardMode];
}

export function parseBrandingForm(form) {
  const values = {
    businessName: normalizeWhitespace(form.businessName),
    headline: normalizeWhitespace(form.headline),
    themeId: form.themeId,
    contactDetails: normalizeWhitespace(form.contactDetails),
    customRules: form.customRules.trim(),
  };
  const messages = Object.entries(BRANDING_MAX_LENGTHS).map(([field, maxLength]) => [
    field,
    validateText(values[field], { maxLength }),
  ]);
  return buildParseResult(values, Object.fromEntries(messages));
}
