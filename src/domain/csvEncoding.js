export const BYTE_ORDER_MARK = "\uFEFF";

const FORMULA_PREFIX = /^[=+\-@\t\r\n]/;
const REQUIRES_QUOTES = /[",\r\n]/;

/**
 * Encodes user text as one cell. A leading apostrophe stops a spreadsheet from running the text
 * as a formula. Computed numbers do not pass through here, so a loss stays a number.
 */
export function encodeTextCell(text) {
  if (!text) {
    return "";
  }
  const cell = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return REQUIRES_QUOTES.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;
}

export function encodeFlagCell(flag) {
  return flag ? "yes" : "no";
}

/** Joins encoded cells into one row, which ends with CRLF. */
export function joinCells(cells) {
  return `${cells.join(",")}\r\n`;
}

export function joinRows(rows) {
  return rows.map(joinCells).join("");
}
