import { act, fireEvent, screen } from "@testing-library/react-native";
import { billing as releaseBilling } from "../../../src/services/billing";
import { createDevice } from "../../helpers/createDevice";
import { advanceSeconds, pressButton } from "../../helpers/interactions";
import { launchApp, renderApp, setAppState } from "../../helpers/renderApp";
import { openSettingsRow } from "../../helpers/wheelScreens";

async function renderUpgrade(billingResult, data) {
  const device = await renderApp(data);
  device.billing.setResult(billingResult);
  await openSettingsRow("Upgrade");
  return device;
}

test.each([
  ["Buy", "success", "Boothlight Pro is unlocked"],
  ["Buy", "cancelled", "Cancelled; you weren't charged"],
  ["Buy", "offline", "Connect to buy; your data is safe"],
  ["Buy", "error", "The store couldn't finish that"],
  ["Buy", "unavailable", "Purchases aren't available in this build"],
  ["Restore", "success", "Boothlight Pro is unlocked"],
  ["Restore", "nothingToRestore", "No purchase to restore"],
])("%s with the billing result %s shows %j", async (buttonName, billingResult, expectedTitle) => {
  await renderUpgrade(billingResult);

  await pressButton(buttonName);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedTitle);
});

test.each(["Buy", "Restore"])("%s is unavailable with the release billing", async (buttonName) => {
  const device = createDevice({});
  device.services.billing = releaseBilling;
  await launchApp(device);
  await openSettingsRow("Upgrade");

  await pressButton(buttonName);

  expect(screen.getByRole("alert")).toHaveTextContent("Purchases aren't available in this build");
});

test.each([
  ["Buy", "Restore"],
  ["Restore", "Buy"],
])("a pending %s is busy and blocks %s", async (buttonName, otherButtonName) => {
  await renderUpgrade("slow");

  await pressButton(buttonName);

  expect(screen.getByLabelText(buttonName)).toBeBusy();
  expect(screen.getByLabelText(otherButtonName)).toBeDisabled();
});

test("a double tap starts one purchase", async () => {
  const { billing } = await renderUpgrade("success");
  jest.spyOn(billing, "buy");
  const buyButton = screen.getByRole("button", { name: "Buy" });

  await act(async () => {
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
  });

  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test("a request times out at 20 s", async () => {
  await renderUpgrade("slow");
  await pressButton("Buy");
  await advanceSeconds(19);
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();

  await advanceSeconds(1);

  expect(screen.getByRole("alert")).toHaveTextContent("The store took too long to answer");
});

test("a purchase that completes after the timeout replaces the timeout notice", async () => {
  await renderUpgrade("slow");
  await pressButton("Buy");
  await advanceSeconds(20);

  await advanceSeconds(5);

  expect(screen.getByRole("alert")).toHaveTextContent("Boothlight Pro is unlocked");
});

test("a purchase that completed in the background unlocks on return to the foreground", async () => {
  const { billing } = await renderUpgrade("success");
  await billing.buy();

  await setAppState("active");

  expect(screen.getByRole("alert")).toHaveTextContent("Boothlight Pro is unlocked");
});

test("a purchase that cannot be stored shows the failed write", async () => {
  const device = await renderUpgrade("success");
  device.asyncStorage.setDiskFull(true);

  await pressButton("Buy");

  expect(screen.getByRole("alert")).toHaveTextContent("We couldn't save your upgrade");
});

test("a cached unlock replaces the offer, also offline", async () => {
  await renderUpgrade("offline", { settings: { proUnlocked: true } });

  expect(screen.getByRole("alert")).toHaveTextContent("You already have Boothlight Pro");
  expect(screen.queryByLabelText("Buy")).not.toBeOnTheScreen();
});

test("a purchase started from Wheel Editor returns to an editable wheel", async () => {
  await renderApp();
  await openSettingsRow("Wheel Editor");
  await pressButton("Upgrade to edit");

  await pressButton("Buy");
  await pressButton("Edit your wheel");

  expect(screen.getByRole("button", { name: "Add slot" })).toBeOnTheScreen();
});

test("a purchase started from Settings leads to an editable wheel", async () => {
  await renderUpgrade("success");

  await pressButton("Buy");
  await pressButton("Edit your wheel");

  expect(screen.getByRole("button", { name: "Add slot" })).toBeOnTheScreen();
});
