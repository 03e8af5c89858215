import { formatMoney, parseMoney } from "../../src/domain/money";

test.each([
  ["500", 50_000],
  ["$500", 50_000],
  [" $ 500 ", 50_000],
  ["12,50 €", 1250],
  ["1,250.50", 125_050],
  ["1.250,50", 125_050],
  ["1 250,50", 125_050],
  ["1’250.50", 125_050],
  ["1,234,567", 123_456_700],
  ["1,23,456.00", 12_345_600],
  ["12,50", 1250],
  ["19.99", 1999],
  [".5", 50],
  ["١٢٫٥٠", 1250],
  ["５００", 50_000],
  ["5.", 500],
  ["", 0],
  ["9,999,999.99", 999_999_999],
])("reads %j as %i cents on any device", (text, amountCents) => {
  expect(parseMoney(text, { groupingSeparator: "," })).toEqual({ amountCents });
  expect(parseMoney(text, { groupingSeparator: "." })).toEqual({ amountCents });
});

test.each([
  ["1,234", ","],
  ["1.234", "."],
])("reads %j as grouped where the device groups with %j", (text, groupingSeparator) => {
  expect(parseMoney(text, { groupingSeparator })).toEqual({ amountCents: 123_400 });
});

test.each([
  ["-5", /0 or more/],
  ["-$5", /0 or more/],
  ["1.234", /2 decimals/],
  ["0,500", /2 decimals/],
  ["1e3", /only digits/],
  ["$", /only digits/],
  [".", /only digits/],
  ["1,2,3", /separators/],
  ["12 50", /separators/],
  ["1,25.50", /separators/],
  ["10000000", /up to 9,999,999.99/],
])("returns the validation error for %j", (text, message) => {
  expect(parseMoney(text, { groupingSeparator: "," })).toEqual({
    error: expect.stringMatching(message),
  });
});

test("refuses a 1 MB paste as too large", () => {
  expect(parseMoney("9".repeat(1_000_000), { groupingSeparator: "," }).error).toMatch(/up to/);
});

test("formats an amount with the device's symbols", () => {
  const symbols = { currencySymbol: "€", decimalSeparator: ",", groupingSeparator: "." };

  expect(formatMoney(-125_050, symbols)).toBe("−€1.250,50");
});
