import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { buildHandles } from "../../../dev/records";
import { pressButton } from "../../helpers/interactions";
import { pressAndroidBack, renderKiosk } from "../../helpers/renderApp";

async function openPopup() {
  const paymentHandles = buildHandles([
    ["Zelle", "pay@example.com"],
    ["Cash App", "$Juniper"],
    ["Venmo", "@juniper-candle"],
  ]);
  await renderKiosk({ paymentHandles });
  await pressButton("Pay");
}

test("Pay is hidden with no handles", async () => {
  await renderKiosk();

  expect(screen.queryByRole("button", { name: "Pay" })).not.toBeOnTheScreen();
});

test("shows the code of the first handle that has one", async () => {
  await openPopup();

  expect(screen.getByLabelText(/^QR code/)).toHaveAccessibleName(
    "QR code for https://cash.app/$Juniper",
  );
});

test("a tap on another handle with a code shows that code", async () => {
  await openPopup();

  await pressButton(/^Venmo/);

  expect(screen.getByLabelText(/^QR code/)).toHaveAccessibleName(
    "QR code for https://venmo.com/u/juniper-candle",
  );
});

test.each([/^Zelle/, /^Cash App/])("a tap on %s closes the pop-up", async (buttonName) => {
  await openPopup();

  await pressButton(buttonName);

  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
});

test("a tap on the scrim closes the pop-up", async () => {
  await openPopup();

  await fireEventAsync.press(screen.getByTestId("scrim", { includeHiddenElements: true }));

  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("Android back closes the pop-up", async () => {
    await openPopup();

    await pressAndroidBack();

    expect(screen.getByLabelText("Email")).toBeOnTheScreen();
  });
}
