import { screen } from "@testing-library/react-native";
import { buildHandles } from "../../../dev/records";
import {
  advanceSeconds,
  enterText,
  holdHiddenCorner,
  pressButton,
  signUpGuest,
  touchScreen,
} from "../../helpers/interactions";
import { readDeviceData, relaunchApp, renderKiosk, setAppState } from "../../helpers/renderApp";

test.each([
  ["a touch", touchScreen],
  ["a keystroke", () => enterText("Email", "g")],
  ["a return to the foreground", () => setAppState("active")],
])("%s restarts the idle timer", async (description, provideInput) => {
  await renderKiosk();
  await advanceSeconds(59);

  await provideInput();

  await advanceSeconds(59);
  expect(screen.queryByText("Tap to win")).not.toBeOnTheScreen();
  await advanceSeconds(1);
  expect(screen.getByText("Tap to win")).toBeOnTheScreen();
});

test("60 idle seconds clear the stored draft", async () => {
  const device = await renderKiosk();
  await enterText("Email", "guest@exa");

  await advanceSeconds(60);

  expect((await readDeviceData(device)).draft).toEqual([]);
});

test("60 idle seconds back up the new leads", async () => {
  const device = await renderKiosk();
  await signUpGuest("guest@example.com");

  await advanceSeconds(50);

  expect(device.documentFiles.files.get("backups/event-1.csv").text).toContain("guest@example.com");
});

test.each([
  ["Pay", "$Juniper"],
  ["Rules and privacy", "Your email"],
])("60 idle seconds close the dialog of %j", async (buttonName, dialogText) => {
  await renderKiosk({ paymentHandles: buildHandles([["Cash App", "$Juniper"]]) });
  await pressButton(buttonName);
  expect(screen.getByText(dialogText)).toBeOnTheScreen();

  await advanceSeconds(60);
  await pressButton("Tap to win");

  expect(screen.queryByText(dialogText)).not.toBeOnTheScreen();
});

test("the touch that leaves Attract focuses the email field", async () => {
  await renderKiosk();
  await advanceSeconds(60);
  const coveredInput = screen.getByLabelText("Email", { includeHiddenElements: true });

  await pressButton("Tap to win");

  // `autoFocus` acts only on mount.
  expect(screen.getByLabelText("Email") === coveredInput).toBe(false);
  expect(screen.getByLabelText("Email")).toHaveProp("autoFocus", true);
});

test("a dim delay of 60 s goes straight to the dim layout", async () => {
  await renderKiosk({ settings: { dimDelaySec: 60 } });

  await advanceSeconds(60);

  expect(screen.getByTestId("dim-layout")).toBeOnTheScreen();
});

test("idle time does not count while the PIN prompt is open", async () => {
  await renderKiosk();
  await holdHiddenCorner();

  await advanceSeconds(299);

  expect(screen.getByText("Vendor PIN")).toBeOnTheScreen();
});

test("a PIN prompt untouched for 5 minutes returns the kiosk to its loop", async () => {
  await renderKiosk();
  await holdHiddenCorner();

  await advanceSeconds(300);
  await advanceSeconds(60);

  expect(screen.getByText("Tap to win")).toBeOnTheScreen();
});

test("idle time does not count outside the foreground", async () => {
  await renderKiosk();
  await setAppState("inactive");

  await advanceSeconds(180);

  expect(screen.queryByText("Tap to win")).not.toBeOnTheScreen();
});

test.each([
  ["a relaunch", relaunchApp],
  ["a return to the foreground", () => setAppState("active")],
])("an hour-old draft does not show after %s", async (description, reopenApp) => {
  const device = await renderKiosk();
  await enterText("Email", "earlier@example.com");
  jest.setSystemTime(Date.now() + 3_600_000);

  await reopenApp(device);

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("");
});
