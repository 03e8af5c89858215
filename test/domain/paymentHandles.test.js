import { buildHandlePreview } from "../../src/domain/paymentHandles";

describe("buildHandlePreview", () => {
  test("returns the URL of a link whose label is still blank", () => {
    const url = "https://pay.example.com/juniper";

    expect(buildHandlePreview({ label: "", handle: url })).toEqual({ url });
  });

  test.each([
    ["Cash App", "$12345", "at least one a letter"],
    ["Venmo", "@abc", "5 to 30 letters"],
    ["PayPal", "pay@example.com", "not an email"],
    ["Zelle", "pay@example.com", "their bank's app"],
    ["Venmo", "http://pay.example.com", "starts with https://"],
    ["Zelle", "www.example.com", "starts with https://"],
    ["Tip jar", "Cash only", "starts with https://"],
  ])("gives the reason why the %s handle %p is text only", (label, handle, expectedText) => {
    expect(buildHandlePreview({ label, handle })).toEqual({
      textOnlyReason: expect.stringContaining(expectedText),
    });
  });

  test.each([
    ["a blank handle", "  "],
    ["a link above 200 characters", "https://pay.example.com/".padEnd(201, "x")],
  ])("returns null for %s", (_, handle) => {
    expect(buildHandlePreview({ label: "Venmo", handle })).toBeNull();
  });
});

test("names a phone number as the reason for a text-only Venmo handle", () => {
  const { textOnlyReason } = buildHandlePreview({ label: "Venmo", handle: "555-123-4567" });

  expect(textOnlyReason).toMatch(/phone number has no link/);
});
