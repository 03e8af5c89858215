import { encodeFlagCell, encodeTextCell, joinCells } from "./csvEncoding.js";
import { formatLocalTimestamp } from "./dates.js";
import { normalizeWhitespace } from "./text.js";

const HEADERS = ["Email", "First Name", "Last Name", "Accepts Email Marketing", "Tags", "Note"];

/**
 * Builds a file of the leads with marketing consent. It has no byte-order mark, blank row or
 * summary, because mailing tools misread them.
 */
export function buildMailingListCsv({ event, leads }) {
  // Importers split the Tags cell at commas.
  const tagCell = encodeTextCell(normalizeWhitespace(event.name.replace(/,/g, " ")));
  const rows = leads
    .filter((lead) => lead.marketingConsent)
    .map((lead) => {
      const [firstName, ...lastNameWords] = (lead.name ?? "").split(" ");
      return joinCells([
        encodeTextCell(lead.email),
        encodeTextCell(firstName),
        encodeTextCell(lastNameWords.join(" ")),
        encodeFlagCell(lead.marketingConsent),
        tagCell,
        encodeTextCell(`Opted in ${formatLocalTimestamp(lead.consentedAt)}: ${lead.consentText}`),
      ]);
    });
  return joinCells(HEADERS) + rows.join("");
}
