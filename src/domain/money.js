import { formatInteger } from "./text.js";

const MAX_AMOUNT_CENTS = 999_999_999;
const MAX_TEXT_LENGTH = 40;

const CURRENCY_SYMBOL = /^\p{Sc}|\p{Sc}$/u;
// Groups of three digits, or the Indian grouping of two digits before a final three.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$|^[1-9]\d?(,\d{2})+,\d{3}$/;

const MESSAGES = {
  negative: "Use an amount of 0 or more.",
  notNumeric: "Use only digits, like 50 or 12.50.",
  tooManyDecimals: "Use at most 2 decimals, like 50.00.",
  badGrouping: "Check the separators, like 1,250.50.",
  tooLarge: "Use an amount up to 9,999,999.99.",
};

/** Maps the digits and separators that other regions' keypads and formats use to ASCII. */
function normalizeNumber(text) {
  return (
    text
      .normalize("NFKC")
      // The code point of an Arabic or Persian digit ends in that digit, in hexadecimal.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
      .replace(/\u066b/g, ".")
      .replace(/[\s'’\u066c]/g, " ")
  );
}

/** Splits `number` at its decimal separator. `fraction` is empty if it has none. */
function splitAtDecimalSeparator(number, groupingSeparator) {
  const separatorIndex = Math.max(number.lastIndexOf("."), number.lastIndexOf(","));
  if (separatorIndex === -1) {
    return { integer: number, fraction: "" };
  }
  const separator = number[separatorIndex];
  const integer = number.slice(0, separatorIndex);
  const isGrouping =
    integer.includes(separator) ||
    (separator === groupingSeparator && GROUPED_INTEGER.test(number));
  return isGrouping
    ? { integer: number, fraction: "" }
    : { integer, fraction: number.slice(separatorIndex + 1) };
}

/**
 * Returns `{ amountCents }` or `{ error }`. Blank `text` is 0. A lone separator before exactly
 * three digits is ambiguous, and counts as grouping only if it equals `groupingSeparator`.
 */
export function parseMoney(text, { groupingSeparator }) {
  const trimmed = text.trim();
  if (trimmed === "") return { amountCents: 0 };
  if (trimmed.length > MAX_TEXT_LENGTH) return { error: MESSAGES.tooLarge };

  const number = normalizeNumber(trimmed.replace(CURRENCY_SYMBOL, "").trim());
  if (/^[-−–(].*\d/.test(number)) return { error: MESSAGES.negative };
  if (!/^[\d., ]+$/.test(number) || !/\d/.test(number)) return { error: MESSAGES.notNumeric };

  const { integer, fraction } = splitAtDecimalSeparator(number, groupingSeparator);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || /\D/.test(fraction)) return { error: MESSAGES.badGrouping };
  if (fraction.length > 2) return { error: MESSAGES.tooManyDecimals };

  const amountCents = Number(integer.replace(/\D/g, "") + fraction.padEnd(2, "0"));
  return amountCents > MAX_AMOUNT_CENTS ? { error: MESSAGES.tooLarge } : { amountCents };
}

/** Formats cents with two decimals, no grouping and no symbol: "-1250.50". */
export function formatPlainAmount(amountCents, decimalSeparator = ".") {
  return (amountCents / 100).toFixed(2).replace(".", decimalSeparator);
}

/** Formats cents for display: "−$1,250.50". */
export function formatMoney(amountCents, { currencySymbol, decimalSeparator, groupingSeparator }) {
  const [integer, fraction] = formatPlainAmount(Math.abs(amountCents)).split(".");
  const sign = amountCents < 0 ? "−" : "";
  const groupedInteger = formatInteger(integer, groupingSeparator);
  return `${sign}${currencySymbol}${groupedInteger}${decimalSeparator}${fraction}`;
}
