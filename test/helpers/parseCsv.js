import { parse } from "csv-parse/sync";

/** Reads `text` with an independent parser, as an array of rows. */
export function parseCsv(text) {
  return parse(text, { bom: true, relax_column_count: true });
}

/** Splits the full export into `leads`, as objects by column name, and `summary`, by key. */
export function parseEventCsv(text) {
  const [headers, ...rows] = parseCsv(text);
  const blankRowIndex = rows.findIndex((row) => row.length === 1 && row[0] === "");
  return {
    leads: rows
      .slice(0, blankRowIndex)
      .map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
    summary: Object.fromEntries(rows.slice(blankRowIndex + 1)),
  };
}
