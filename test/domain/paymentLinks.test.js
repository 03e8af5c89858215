import { buildPaymentUrl } from "../../src/domain/paymentLinks";

test.each([
  ["Cash App", "$Juniper", "https://cash.app/$Juniper"],
  ["Cash App", " Juniper ", "https://cash.app/$Juniper"],
  ["cashapp", "@Juniper", "https://cash.app/$Juniper"],
  ["Cash App", "cash.app/$Juniper", "https://cash.app/$Juniper"],
  ["Venmo", "@juniper-candle", "https://venmo.com/u/juniper-candle"],
  ["Venmo", "https://account.venmo.com/u/juniper_1/", "https://venmo.com/u/juniper_1"],
  ["Venmo", "venmo.com/code?user_id=1", "https://venmo.com/code?user_id=1"],
  ["PayPal", "Juniper", "https://paypal.me/Juniper"],
  ["PayPal", "www.PayPal.me/Juniper", "https://paypal.me/Juniper"],
  ["PayPal", "https://paypal.me/Juniper/25", "https://paypal.me/Juniper/25"],
  ["Zelle", "Https://pay.example.com/a?b=C", "https://pay.example.com/a?b=C"],
])("links the %s handle %j", (label, handle, expectedUrl) => {
  expect(buildPaymentUrl({ label, handle })).toBe(expectedUrl);
});

test.each([
  ["Cash App", "$12345"],
  ["Cash App", "a".repeat(21)],
  ["Venmo", "abcd"],
  ["Venmo", "555-123-4567"],
  ["Venmo", "a".repeat(31)],
  ["Venmo", "Juniper Candle"],
  ["PayPal", "pay@example.com"],
  ["PayPal", "juniper-candle"],
  ["Zelle", "pay@example.com"],
  ["Other", "$Juniper"],
  ["Other", "http://pay.example.com"],
  ["Other", "https://"],
])("guesses no link for the %s handle %j", (label, handle) => {
  expect(buildPaymentUrl({ label, handle })).toBeNull();
});
