function sumCostCents({ boothFeeCents, otherCostsCents, cogsCents }) {
  return boothFeeCents + otherCostsCents + cogsCents;
}

/** `roiPercent` is null when there are no costs, because the ratio is undefined. */
export function calculateProfit(amounts) {
  const costCents = sumCostCents(amounts);
  const netProfitCents = amounts.totalSalesCents - costCents;
  if (costCents === 0) {
    return { netProfitCents, roiPercent: null };
  }
  // Rounded to two decimals, half away from zero, as a spreadsheet does. `|| 0` replaces -0.
  const roiBasisPoints = Math.round((Math.abs(netProfitCents) * 10_000) / costCents);
  return { netProfitCents, roiPercent: (Math.sign(netProfitCents) * roiBasisPoints) / 100 || 0 };
}

/** Leaves out the cost of goods, which follows sales. Returns null when `leadCount` is 0. */
export function calculateCostPerLeadCents({ boothFeeCents, otherCostsCents }, leadCount) {
  return leadCount === 0 ? null : Math.round((boothFeeCents + otherCostsCents) / leadCount);
}

/** Returns null when `leadCount` is 0. */
export function calculateBuyerPercent({ leadCount, buyerCount }) {
  return leadCount === 0 ? null : (buyerCount / leadCount) * 100;
}

/**
 * Splits the sales into costs and profit or, after a loss, splits the costs alone. Returns
 * `{ field, percent }` for each of those fields of `survey` that is above 0.
 */
export function calculateBreakdown(survey) {
  const totalCents = Math.max(survey.totalSalesCents, sumCostCents(survey));
  return ["boothFeeCents", "cogsCents", "otherCostsCents", "netProfitCents"]
    .filter((field) => survey[field] > 0)
    .map((field) => ({ field, percent: (survey[field] * 100) / totalCents }));
}

/**
 * Returns the sales as a percentage of the costs, or null unless `survey` is a loss. It is rounded
 * down, so that a small loss never reads as 100%.
 */
export function calculateCostCoveragePercent(survey) {
  return survey.netProfitCents < 0
    ? Math.floor((survey.totalSalesCents * 100) / sumCostCents(survey))
    : null;
}
