/** Trims `text` and collapses each run of whitespace to one space. */
export function normalizeWhitespace(text) {
  return text.trim().replace(/\s+/g, " ");
}

/** Lowercases `text` and drops typography, so that "Zoë O’Neil" equals "zoe o'neil". */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Counts code points, because `length` counts an emoji as two. */
export function countCharacters(text) {
  return text.replace(/[\udc00-\udfff]/g, "").length;
}

/** Keeps `maxLength` code points. The first slice bounds the work for a very long `text`. */
export function truncateText(text, maxLength) {
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join("");
}

export function formatInteger(value, groupingSeparator) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
}
