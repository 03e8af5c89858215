import { parseEmail } from "../../src/domain/email";

test.each([
  ["  Guest@Example.COM ", "guest@example.com"],
  ["o'neil+fair@mail.example.co.uk", "o'neil+fair@mail.example.co.uk"],
  ["guest＠ｅｘａｍｐｌｅ.com", "guest@example.com"],
  ["o’neil@example.com", "o'neil@example.com"],
  ["\u200bguest@example.com\u00a0", "guest@example.com"],
  ["Zoë@München.example", "zoë@münchen.example"],
])("normalizes %j to %j", (text, email) => {
  expect(parseEmail(text)).toEqual({ email });
});

test.each([
  ["", /Enter an email/],
  ["guest", /Add the @/],
  ["guest@", /after the @/],
  ["@example.com", /before the @/],
  ["guest@example", /ending/],
  ["guest@example.c", /ending/],
  ["a b@example.com", /spaces/],
  ["a@@example.com", /only one @/],
  ["a@example..com", /extra dot/],
  ["a.@example.com", /extra dot/],
  ["a@example,com", /comma/],
  ["a(b)@example.com", /symbol before/],
  ["a@-example.com", /symbol after/],
])("returns the validation error for %j", (text, message) => {
  expect(parseEmail(text)).toEqual({ error: expect.stringMatching(message) });
});

test("accepts 254 characters", () => {
  const email = "@example.com".padStart(254, "a");

  expect(parseEmail(email)).toEqual({ email });
});

test("refuses 255 characters", () => {
  expect(parseEmail("@example.com".padStart(255, "a")).error).toMatch(/254 characters/);
});
