import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import appConfig from "../../../app.json";
import { buildHandles } from "../../../dev/records";
import { advanceSeconds, pressButton } from "../../helpers/interactions";
import { readDeviceData, renderEvent } from "../../helpers/renderApp";

// A native build embeds app.json as `expoConfig`. The stock mock does not.
jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const expoConfig = require("../../../app.json").expo;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

async function openSettings(data) {
  const device = await renderEvent(data);
  await pressButton("Settings");
  return device;
}

test.each([
  ["Branding, Juniper Candle Co.", { branding: { businessName: "Juniper Candle Co." } }],
  ["Payment Handles, 1 of 6", { paymentHandles: buildHandles([["Venmo", "@juniper"]]) }],
  ["Upgrade, Pro is unlocked", { settings: { proUnlocked: true } }],
])("summarizes the stored data in the row %p", async (rowName, data) => {
  await openSettings(data);

  expect(screen.getByRole("button", { name: rowName })).toBeOnTheScreen();
});

test("shows the version from the app config", async () => {
  await openSettings();

  expect(screen.getByText(`Boothlight version ${appConfig.expo.version}`)).toBeOnTheScreen();
});

test("opens the lock guide of the device's platform", async () => {
  const expectedStep = { ios: "Turn on Guided Access", android: "Turn on App pinning" }[
    Platform.OS
  ];
  await openSettings();

  await pressButton(/^Lock to this app/);

  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

describe("dim delay", () => {
  test("increases by one minute per step", async () => {
    const device = await openSettings({ settings: { dimDelaySec: 180 } });

    await pressButton("Increase dim delay");

    expect(screen.getByText("4 min")).toBeOnTheScreen();
    expect((await readDeviceData(device)).settings.dimDelaySec).toBe(240);
  });

  test.each([
    ["Decrease dim delay", 60],
    ["Increase dim delay", 900],
  ])("disables %p at %i s", async (buttonName, dimDelaySec) => {
    await openSettings({ settings: { dimDelaySec } });

    expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
  });

  test("keeps its value and shows an error when the write fails", async () => {
    const device = await openSettings({ settings: { dimDelaySec: 180 } });
    device.asyncStorage.setDiskFull(true);

    await pressButton("Increase dim delay");

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByText("3 min")).toBeOnTheScreen();
  });

  test("at one minute sends the idle kiosk straight to the dim layout", async () => {
    await openSettings({ settings: { dimDelaySec: 120 } });
    await pressButton("Decrease dim delay");
    await pressButton("Back");
    await pressButton("Start Kiosk");

    await advanceSeconds(60);

    expect(screen.getByTestId("dim-layout")).toBeOnTheScreen();
  });
});
