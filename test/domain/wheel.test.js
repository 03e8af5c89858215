import { buildSlots } from "../../dev/records";
import {
  DEFAULT_WHEEL_SLOTS,
  parseSlotForm,
  pickSlot,
  previewSlotForm,
  summarizeSlots,
  validateWheel,
} from "../../src/domain/wheel";

const VALID_FORM = { label: "Candle", weight: 3, quantity: "" };

describe("parseSlotForm", () => {
  test.each([
    ["label", "  Soy \n candle ", "Soy candle"],
    ["label", "W".repeat(24), "W".repeat(24)],
    ["weight", 1, 1],
    ["weight", 10, 10],
    ["quantity", " ", null],
    ["quantity", " 1 ", 1],
    ["quantity", "9999", 9999],
    ["quantity", "1,000", 1000],
    ["quantity", "1.000", 1000],
  ])("parses %s %j as %j", (field, input, expectedValue) => {
    expect(parseSlotForm({ ...VALID_FORM, [field]: input }).values[field]).toBe(expectedValue);
  });

  test.each([
    [" ", "Give the prize a name."],
    ["W".repeat(25), "Use 24 characters or fewer."],
  ])("rejects the label %j", (label, expectedMessage) => {
    expect(parseSlotForm({ ...VALID_FORM, label }).fieldErrors).toEqual({ label: expectedMessage });
  });

  test.each([0, 11, 2.5, NaN])("rejects the weight %d", (weight) => {
    expect(parseSlotForm({ ...VALID_FORM, weight }).fieldErrors).toEqual({
      weight: "Use a weight from 1 to 10.",
    });
  });

  test.each(["0", "-1", "2.5", "10000", "1e2", "0x10", "ten"])(
    "rejects the quantity %j",
    (quantity) => {
      expect(parseSlotForm({ ...VALID_FORM, quantity }).fieldErrors).toEqual({
        quantity: "Use a whole number from 1 to 9999.",
      });
    },
  );
});

describe("validateWheel", () => {
  test.each([
    [2, 0, null],
    [2, 10, null],
    [1, 0, "A wheel needs at least 2 slots."],
    [13, 0, "A wheel holds up to 12 slots."],
    [1, 5, "Keep at least 2 prizes unlimited, so the wheel never runs out."],
  ])(
    "for %d unlimited and %d limited slots returns %j",
    (unlimitedCount, limitedCount, expected) => {
      const slots = buildSlots([
        ...Array(unlimitedCount).fill({ label: "Coupon" }),
        ...Array(limitedCount).fill({ label: "Candle", quantity: 5 }),
      ]);

      expect(validateWheel(slots)).toBe(expected);
    },
  );
});

describe("summarizeSlots", () => {
  const slots = buildSlots([
    { label: "Candle", weight: 5, quantity: 2 },
    { label: "Sticker", weight: 2, quantity: 10 },
    { label: "Coupon" },
    { label: "Hug" },
  ]);

  test("gives the default slots their share of the total weight", () => {
    const chances = summarizeSlots(DEFAULT_WHEEL_SLOTS, {}).map((slot) => slot.chancePercent);

    expect(chances).toEqual([20, 15, 25, 5, 30, 5]);
  });

  test.each([
    ["winCount", [2, 9, 40, 0]],
    ["remainingCount", [0, 1, null, null]],
    ["chancePercent", [0, 50, 25, 25]],
    ["sliceIndex", [null, 0, 1, 2]],
  ])("computes %s when the first slot is out of stock", (field, expectedValues) => {
    const summaries = summarizeSlots(slots, { "slot-1": 2, "slot-2": 9, "slot-3": 40 });

    expect(summaries.map((summary) => summary[field])).toEqual(expectedValues);
  });

  test("clamps remainingCount to 0 when the quantity is below the win count", () => {
    expect(summarizeSlots(slots, { "slot-1": 7 })[0].remainingCount).toBe(0);
  });
});

describe("previewSlotForm", () => {
  test("treats an invalid quantity as unlimited", () => {
    const slots = buildSlots([{ label: "Candle", quantity: 5 }]);

    const [slot] = previewSlotForm(slots, { ...VALID_FORM, id: "slot-1", quantity: "2.5" });

    expect(slot.quantity).toBeNull();
  });
});

describe("pickSlot", () => {
  test("maps as many consecutive random values to a slot as its weight", () => {
    const slots = buildSlots([
      { label: "Candle", weight: 1 },
      { label: "Sticker", weight: 3 },
    ]);

    const labels = [0, 1, 2, 3].map((randomValue) => pickSlot(slots, () => randomValue).label);

    expect(labels).toEqual(["Candle", "Sticker", "Sticker", "Sticker"]);
  });
});
