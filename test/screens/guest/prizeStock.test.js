import { screen } from "@testing-library/react-native";
import { buildSlots } from "../../../dev/records";
import { crypto } from "../../../src/services/crypto";
import { advanceSeconds, pressButton, submitEmail } from "../../helpers/interactions";
import { renderKiosk } from "../../helpers/renderApp";
import { getLabelUnderPointer, getSliceLabels } from "../../helpers/wheelScreens";

const WHEEL_SLOTS = buildSlots([
  { label: "Sticker" },
  { label: "Candle", quantity: 1 },
  { label: "Coupon" },
]);

async function winLastCandle() {
  // With equal weights, the random value 1 picks the slot at index 1.
  jest.spyOn(crypto, "getRandomUint32").mockReturnValueOnce(1);
  await renderKiosk({ wheelSlots: WHEEL_SLOTS });
  await submitEmail("first@example.com");
  await advanceSeconds(4);
}

test("the guest who wins the last unit sees the wheel stop on it", async () => {
  await winLastCandle();

  expect(getLabelUnderPointer()).toBe("Candle");
  expect(screen.getByRole("heading", { name: "Candle" })).toBeOnTheScreen();
});

test("the next guest spins a wheel without the prize that is out of stock", async () => {
  await winLastCandle();
  await pressButton("Done");

  await submitEmail("second@example.com");

  expect(getSliceLabels()).toEqual(["Sticker", "Coupon"]);
});
