import { encodeSurveyCells, SURVEY_HEADERS } from "./csv.js";
import { BYTE_ORDER_MARK, encodeTextCell, joinRows } from "./csvEncoding.js";
import { getVenueLabel } from "./event.js";

const HEADERS = ["event", "start_date", "venue", "leads", "buyers", "opted_in", ...SURVEY_HEADERS];

/** Builds the bookkeeping file, with a row for each result of `listPastEvents`. */
export function buildPastEventsCsv(pastEvents) {
  const rows = pastEvents.map((event) => [
    encodeTextCell(event.name),
    event.startDate,
    encodeTextCell(getVenueLabel(event.venueType)),
    event.leadCount,
    event.buyerCount,
    event.consentCount,
    ...encodeSurveyCells(event.survey),
  ]);
  return BYTE_ORDER_MARK + joinRows([HEADERS, ...rows]);
}
