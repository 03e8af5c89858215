import { memoizeByIdentity } from "./memoize.js";
import { foldText, normalizeWhitespace } from "./text.js";

const FILTER_PREDICATES = {
  all: () => true,
  buyers: (lead) => lead.isBuyer,
  optedIn: (lead) => lead.marketingConsent,
};

const TICKET_QUERY = /^#? ?(\d+)$/;

// Folding a page in one call is faster than folding each lead. The separators are safe, because
// no email, name or normalized query contains a tab or a line break.
const listSearchTexts = memoizeByIdentity((page) => {
  const lines = page.map((lead) => `${lead.email}\t${lead.name ?? ""}`);
  return foldText(lines.join("\n")).split("\n");
});

/**
 * Returns the leads that pass `filter` ("all", "buyers" or "optedIn") and whose email or name
 * contains `query`, newest first. If `query` is a ticket number, that lead comes first.
 */
export function searchLeads(leadPages, { query, filter }) {
  const foldedQuery = foldText(normalizeWhitespace(query)).replace(/^#$/, "");
  const queriedTicket = Number(TICKET_QUERY.exec(foldedQuery)?.[1]);
  const passesFilter = FILTER_PREDICATES[filter];
  const ticketMatches = [];
  const textMatches = [];

  for (const page of leadPages) {
    const searchTexts = listSearchTexts(page);
    page.forEach((lead, index) => {
      if (!passesFilter(lead)) {
        return;
      }
      if (lead.ticket === queriedTicket) {
        ticketMatches.push(lead);
      } else if (searchTexts[index].includes(foldedQuery)) {
        textMatches.push(lead);
      }
    });
  }
  return ticketMatches.concat(textMatches.reverse());
}
