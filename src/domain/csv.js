import {
  BYTE_ORDER_MARK,
  encodeFlagCell,
  encodeTextCell,
  joinCells,
  joinRows,
} from "./csvEncoding.js";
import { formatLocalTimestamp } from "./dates.js";
import { collectWinnerIds } from "./drawing.js";
import { getVenueLabel } from "./event.js";
import { formatPlainAmount } from "./money.js";
import { calculateProfit } from "./profit.js";

const LEAD_HEADERS = [
  "ticket",
  "email",
  "name",
  "buyer",
  "marketing_consent",
  "raffle_only",
  "reward",
  "prize",
  "drawing_winner",
  "notes",
  "created_at",
];

export const SURVEY_HEADERS = [
  "venue_rating",
  "conditions",
  "booth_fee",
  "other_costs",
  "cogs",
  "total_sales",
  "net_profit",
  "roi_percent",
];

/** Returns one cell for each of SURVEY_HEADERS. Without a `survey`, all are empty. */
export function encodeSurveyCells(survey) {
  if (!survey) {
    return SURVEY_HEADERS.map(() => "");
  }
  const { netProfitCents, roiPercent } = calculateProfit(survey);
  return [
    survey.venueRating,
    encodeTextCell(survey.conditions),
    formatPlainAmount(survey.boothFeeCents),
    formatPlainAmount(survey.otherCostsCents),
    formatPlainAmount(survey.cogsCents),
    formatPlainAmount(survey.totalSalesCents),
    formatPlainAmount(netProfitCents),
    roiPercent === null ? "n/a" : roiPercent.toFixed(2),
  ];
}

function encodeLeadCells(lead, isWinner) {
  return [
    lead.ticket,
    encodeTextCell(lead.email),
    encodeTextCell(lead.name),
    encodeFlagCell(lead.isBuyer),
    encodeFlagCell(lead.marketingConsent),
    encodeFlagCell(lead.raffleOnly),
    lead.reward,
    encodeTextCell(lead.prizeWon),
    encodeFlagCell(isWinner),
    encodeTextCell(lead.notes),
    formatLocalTimestamp(lead.createdAt),
  ];
}

function encodeSummaryRows(event, survey) {
  return [
    ["event", encodeTextCell(event.name)],
    ["venue", encodeTextCell(getVenueLabel(event.venueType))],
    ...encodeSurveyCells(survey).map((cell, index) => [SURVEY_HEADERS[index], cell]),
  ];
}

export function encodeLeadRows(leads, drawingWins) {
  const winnerIds = collectWinnerIds(drawingWins);
  return leads.map((lead) => joinCells(encodeLeadCells(lead, winnerIds.has(lead.id)))).join("");
}

/** Puts the header before `encodedLeadRows`, and a blank line and the summary after them. */
export function assembleEventCsv({ event, encodedLeadRows, survey }) {
  const summary = joinRows([[], ...encodeSummaryRows(event, survey)]);
  return BYTE_ORDER_MARK + joinRows([LEAD_HEADERS]) + encodedLeadRows + summary;
}

export function buildEventCsv({ event, leads, drawingWins, survey }) {
  return assembleEventCsv({ event, encodedLeadRows: encodeLeadRows(leads, drawingWins), survey });
}
