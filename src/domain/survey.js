import { parseMoney } from "./money.js";
import { buildParseResult, isIntegerInRange, validateText } from "./validation.js";

export const MAX_VENUE_RATING = 5;
export const MAX_CONDITIONS_LENGTH = 200;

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
