import { useLocales } from "expo-localization";
import { useMemo } from "react";
import { parseLocalDate } from "../../domain/dates";
import { formatMoney } from "../../domain/money";
import { formatInteger } from "../../domain/text";

const DATE_FIELDS = { month: "short", day: "numeric" };
const TIME_FIELDS = { hour: "numeric", minute: "2-digit" };

function createDeviceFormat(locale) {
  const { languageTag } = locale;
  // expo-localization gives null for a value that the device's region does not define.
  const symbols = {
    currencySymbol: locale.currencySymbol ?? "$",
    decimalSeparator: locale.decimalSeparator ?? ".",
    groupingSeparator: locale.digitGroupingSeparator ?? ",",
  };
  const formatNumber = (value) => formatInteger(value, symbols.groupingSeparator);

  return {
    ...symbols,
    formatNumber,
    formatMoney: (amountCents) => formatMoney(amountCents, symbols),

    /** "1 lead", "1,200 leads". */
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,

    formatPercent(percent, decimalCount = 0) {
      const rounded = Math.abs(percent).toFixed(decimalCount);
      const [integer, ...fraction] = rounded.split(".");
      const sign = percent < 0 && Number(rounded) > 0 ? "−" : "";
      return `${sign}${[formatNumber(integer), ...fraction].join(symbols.decimalSeparator)}%`;
    },

    /** Formats "YYYY-MM-DD" as "Apr 17". `options` adds `Intl.DateTimeFormat` fields. */
    formatDate: (localDate, options) =>
      parseLocalDate(localDate).toLocaleDateString(languageTag, { ...DATE_FIELDS, ...options }),

    /** "3:12 PM". */
    formatTime: (timestamp) => new Date(timestamp).toLocaleTimeString(languageTag, TIME_FIELDS),

    /** "Apr 17, 3:12 PM". */
    formatDateTime: (timestamp) =>
      new Date(timestamp).toLocaleString(languageTag, { ...DATE_FIELDS, ...TIME_FIELDS }),

    /** "3 PM". */
    formatHour: (timestamp) =>
      new Date(timestamp).toLocaleTimeString(languageTag, { hour: "numeric" }),
  };
}

/** Returns the device's number symbols, and formatters that use them. */
export function useDeviceFormat() {
  const [locale] = useLocales();
  return useMemo(() => createDeviceFormat(locale), [locale]);
}
