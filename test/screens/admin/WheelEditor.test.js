import { screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { buildSlots } from "../../../dev/records";
import { kioskThemes, sliceColors } from "../../../src/theme/tokens";
import { advanceSeconds, pressButton } from "../../helpers/interactions";
import {
  getLabelUnderPointer,
  getSliceLabels,
  renderWheelEditor,
} from "../../helpers/wheelScreens";

const STOCKED_WHEEL = {
  wheelSlots: buildSlots([
    { label: "Candle", weight: 4, quantity: 2 },
    { label: "Sticker", weight: 9, quantity: 10 },
    { label: "Coupon", weight: 2 },
    { label: "Hug", weight: 1 },
  ]),
  event: { prizeWinCounts: { "slot-1": 2, "slot-2": 3 } },
};

describe("slot list", () => {
  test("shows the chance, the wins and the stock of each slot", async () => {
    await renderWheelEditor(STOCKED_WHEEL);

    const rows = screen.getAllByRole("button", { name: /chance/ });
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      "Candle, Weight 4 · 0% chance, 2 won · Out of stock",
      "Sticker, Weight 9 · 75% chance, 3 won · 7 left",
      "Coupon, Weight 2 · 17% chance, 0 won",
      "Hug, Weight 1 · 8.3% chance, 0 won",
    ]);
  });

  test("shows the win counts without the upgrade", async () => {
    await renderWheelEditor({
      settings: { proUnlocked: false },
      event: { prizeWinCounts: { "default-2": 1200 } },
    });

    expect(screen.getByLabelText(/^Small gift,/)).toHaveTextContent(/1,200 won/);
  });

  test("shows the quantity per event when no event is open", async () => {
    await renderWheelEditor({ ...STOCKED_WHEEL, events: [] });

    expect(screen.getByLabelText("Candle, Weight 4 · 25% chance, 2 per event")).toBeOnTheScreen();
  });

  test("gives a swatch the color of its slice when an earlier slot is out of stock", async () => {
    await renderWheelEditor(STOCKED_WHEEL);

    const swatch = within(screen.getByLabelText(/^Sticker,/)).getByTestId("slot-swatch");
    expect(swatch).toHaveStyle({ backgroundColor: sliceColors[0].fill });
  });

  test("names the limit instead of adding a thirteenth slot", async () => {
    await renderWheelEditor({ wheelSlots: buildSlots(Array(12).fill({ label: "Sticker" })) });

    await pressButton("Add slot");

    expect(screen.getByText(/It holds up to 12 slots/)).toBeOnTheScreen();
  });
});

describe("preview", () => {
  test("omits a slot that is out of stock", async () => {
    await renderWheelEditor(STOCKED_WHEEL);

    expect(getSliceLabels()).toEqual(["Sticker", "Coupon", "Hug"]);
  });

  test("uses the vendor's kiosk theme", async () => {
    await renderWheelEditor({ branding: { themeId: "berry" } });

    const preview = screen.getByTestId("wheel-preview");
    expect(preview.findAllByProps({ fill: kioskThemes.berry.colors.wheelRim })).not.toHaveLength(0);
  });
});

describe("reordering", () => {
  test.each([
    ["Move Coupon up", ["Coupon", "Sticker", "Hug"]],
    ["Move Coupon down", ["Sticker", "Hug", "Coupon"]],
  ])("%s reorders the wheel", async (buttonName, expectedLabels) => {
    await renderWheelEditor(STOCKED_WHEEL);

    await pressButton(buttonName);

    expect(getSliceLabels()).toEqual(expectedLabels);
  });

  test("announces the new position", async () => {
    await renderWheelEditor(STOCKED_WHEEL);

    await pressButton("Move Hug up");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Hug moved to position 3",
    );
  });

  test("disables the moves past either end", async () => {
    await renderWheelEditor(STOCKED_WHEEL);

    expect(screen.getByLabelText("Move Candle up")).toBeDisabled();
    expect(screen.getByLabelText("Move Hug down")).toBeDisabled();
  });

  test("shows a failed write", async () => {
    const device = await renderWheelEditor(STOCKED_WHEEL);
    device.asyncStorage.setDiskFull(true);

    await pressButton("Move Hug up");

    expect(screen.getByRole("alert")).toHaveTextContent(/We couldn't save that/);
  });
});

describe("test spin", () => {
  async function completeTestSpin() {
    await pressButton("Test spin");
    await advanceSeconds(4);
  }

  test("shows the whole label of the slice under the pointer", async () => {
    const slots = ["W", "M", "Q"].map((letter) => ({ label: letter.repeat(24) }));
    await renderWheelEditor({ wheelSlots: buildSlots(slots) });

    await completeTestSpin();

    const result = screen.getByLabelText(/^Test spin result/);
    expect(within(result).getByText(getLabelUnderPointer())).not.toHaveProp("numberOfLines");
  });

  test("stores nothing", async () => {
    const { asyncStorage } = await renderWheelEditor(STOCKED_WHEEL);
    const initialEntries = [...asyncStorage.disk];

    await completeTestSpin();

    expect([...asyncStorage.disk]).toEqual(initialEntries);
  });

  test("is disabled while the wheel turns", async () => {
    await renderWheelEditor(STOCKED_WHEEL);

    await pressButton("Test spin");

    expect(screen.getByLabelText("Test spin")).toBeDisabled();
  });

  test("shows no result if the slots were reordered during the spin", async () => {
    await renderWheelEditor(STOCKED_WHEEL);
    await pressButton("Test spin");

    await pressButton("Move Hug up");
    await advanceSeconds(4);

    expect(screen.queryByLabelText(/^Test spin result/)).not.toBeOnTheScreen();
  });
});
