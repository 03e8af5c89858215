import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildSlots } from "../../../dev/records";
import { enterText, pressButton } from "../../helpers/interactions";
import { getSliceLabels, renderWheelEditor } from "../../helpers/wheelScreens";

const TWO_SLOTS = [{ label: "Candle" }, { label: "Sticker" }];
const THREE_SLOTS = [...TWO_SLOTS, { label: "Coupon" }];

async function renderCandleEditor({ slots = THREE_SLOTS, winCount = 0 } = {}) {
  const device = await renderWheelEditor({
    wheelSlots: buildSlots(slots),
    event: { prizeWinCounts: { "slot-1": winCount } },
  });
  await pressButton(/^Candle,/);
  return device;
}

async function renderNewSlotEditor() {
  await renderWheelEditor({ wheelSlots: buildSlots(TWO_SLOTS) });
  await pressButton("Add slot");
}

describe("saving", () => {
  test("adds a slot with its label, weight and quantity", async () => {
    await renderNewSlotEditor();

    await enterText("Prize name", "Tote bag");
    await pressButton("Decrease weight");
    await enterText("Quantity per event", "5");
    await pressButton("Save slot");

    expect(
      screen.getByLabelText("Tote bag, Weight 2 · 50% chance, 0 won · 5 left"),
    ).toBeOnTheScreen();
  });

  test("adds one slot after a double tap", async () => {
    await renderNewSlotEditor();
    await enterText("Prize name", "Tote bag");
    const saveButton = screen.getByRole("button", { name: "Save slot" });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getSliceLabels()).toEqual(["Candle", "Sticker", "Tote bag"]);
  });

  test("keeps the win count of a renamed slot", async () => {
    await renderCandleEditor({ winCount: 3 });

    await enterText("Prize name", "Soy candle");
    await pressButton("Save slot");

    expect(screen.getByLabelText(/^Soy candle,/)).toHaveTextContent(/3 won/);
  });

  test.each([
    ["Prize name", " ", "Give the prize a name."],
    ["Quantity per event", "0", "Use a whole number from 1 to 9999."],
    ["Quantity per event", "5", "Keep at least 2 prizes unlimited, so the wheel never runs out."],
  ])("rejects %s %j on a wheel of two slots", async (fieldLabel, text, expectedMessage) => {
    await renderCandleEditor({ slots: TWO_SLOTS });

    await enterText(fieldLabel, text);
    await pressButton("Save slot");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("shows a failed write beside the unsaved text", async () => {
    const device = await renderCandleEditor();
    device.asyncStorage.setDiskFull(true);

    await enterText("Prize name", "Soy candle");
    await pressButton("Save slot");

    expect(screen.getByRole("alert")).toHaveTextContent(/We couldn't save that/);
    expect(screen.getByLabelText("Prize name")).toHaveDisplayValue("Soy candle");
  });

  test("asks before discarding unsaved changes", async () => {
    await renderCandleEditor();
    await enterText("Prize name", "Soy candle");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("preview", () => {
  test("shows the unsaved label", async () => {
    await renderCandleEditor();

    await enterText("Prize name", "Soy candle");

    expect(getSliceLabels()).toEqual(["Soy candle", "Sticker", "Coupon"]);
  });

  test("shows the chance of the unsaved weight", async () => {
    await renderCandleEditor();

    await pressButton("Increase weight");

    expect(screen.getByText("50% chance")).toBeOnTheScreen();
  });

  test("shows a quantity below the win count as out of stock", async () => {
    await renderCandleEditor({ winCount: 3 });

    await enterText("Quantity per event", "2");

    expect(screen.getByText("Out of stock")).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  test("removes the slot after a confirmation", async () => {
    await renderCandleEditor();

    await pressButton("Delete slot");
    await pressButton("Delete");

    expect(getSliceLabels()).toEqual(["Sticker", "Coupon"]);
  });

  test("keeps the slot after a cancel", async () => {
    await renderCandleEditor();

    await pressButton("Delete slot");
    await pressButton("Cancel");
    await pressButton("Back");

    expect(getSliceLabels()).toContain("Candle");
  });

  test.each([
    [/A wheel needs at least 2 slots/, TWO_SLOTS],
    [/Keep at least 2 prizes unlimited/, [...TWO_SLOTS, { label: "Coupon", quantity: 5 }]],
  ])("is refused with the message %s", async (expectedMessage, slots) => {
    await renderCandleEditor({ slots });

    await pressButton("Delete slot");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Delete")).not.toBeOnTheScreen();
  });

  test("shows a failed write", async () => {
    const device = await renderCandleEditor();
    device.asyncStorage.setDiskFull(true);

    await pressButton("Delete slot");
    await pressButton("Delete");

    expect(screen.getByRole("alert")).toHaveTextContent(/We couldn't save that/);
  });
});
