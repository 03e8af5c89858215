import { formatPlainAmount, parseMoney } from "./money.js";
import { buildParseResult, isIntegerInRange, validateText } from "./validation.js";

const MAX_CONDITIONS_LENGTH = 200;

export const VENUE_RATING_LABELS = { 1: "Poor", 2: "Fair", 3: "Okay", 4: "Good", 5: "Great" };
export const VENUE_RATINGS = Object.keys(VENUE_RATING_LABELS).map(Number);
export const MAX_VENUE_RATING = VENUE_RATINGS.length;

/** Builds the form that `parseSurveyForm` reads. It is blank if `survey` is null. */
export function buildSurveyForm(survey, { decimalSeparator }) {
  // `parseMoney` accepts no other separator, such as the Arabic one.
  const separator = decimalSeparator === "," ? "," : ".";
  const formatField = (field) => (survey ? formatPlainAmount(survey[field], separator) : "");
  return {
    venueRating: survey?.venueRating ?? null,
    conditions: survey?.conditions ?? "",
    totalSales: formatField("totalSalesCents"),
    boothFee: formatField("boothFeeCents"),
    cogs: formatField("cogsCents"),
    otherCosts: formatField("otherCostsCents"),
  };
}

/** `form` holds `venueRating` as a number or null, and every other field as typed text. */
export function parseSurveyForm(form, { groupingSeparator }) {
  const conditions = form.conditions.trim();
  const totalSales = parseMoney(form.totalSales, { groupingSeparator });
  const boothFee = parseMoney(form.boothFee, { groupingSeparator });
  const cogs = parseMoney(form.cogs, { groupingSeparator });
  const otherCosts = parseMoney(form.otherCosts, { groupingSeparator });

  return buildParseResult(
    {
      venueRating: form.venueRating,
      conditions,
      totalSalesCents: totalSales.amountCents,
      boothFeeCents: boothFee.amountCents,
      cogsCents: cogs.amountCents,
      otherCostsCents: otherCosts.amountCents,
    },
    {
      venueRating: isIntegerInRange(form.venueRating, 1, MAX_VENUE_RATING)
        ? null
        : "Rate the venue from 1 to 5 stars.",
      conditions: validateText(conditions, { maxLength: MAX_CONDITIONS_LENGTH }),
      totalSales: totalSales.error,
      boothFee: boothFee.error,
      cogs: cogs.error,
      otherCosts: otherCosts.error,
    },
  );
}
