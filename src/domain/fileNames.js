import { foldText } from "./text.js";

/** Builds a name such as "fall-fair-2027-04-17-leads.csv" from ASCII letters, digits and dashes. */
export function buildExportFileName(event, suffix) {
  const words = foldText(event.name).match(/[a-z0-9]+/g) ?? ["event"];
  return `${words.join("-")}-${event.startDate}-${suffix}.csv`;
}
