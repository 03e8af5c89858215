import { screen } from "@testing-library/react-native";
import { buildLeads, DEMO_PIN } from "../../../dev/records";
import { enterPin, holdHiddenCorner, pressButton } from "../../helpers/interactions";
import { readDeviceData, renderEvent } from "../../helpers/renderApp";

const NEW_PIN = "2468";

async function openChangePin(data) {
  const device = await renderEvent(data);
  await pressButton("Settings");
  await pressButton(/^Change PIN/);
  return device;
}

async function enterNewPinTwice() {
  await enterPin(NEW_PIN);
  await enterPin(NEW_PIN);
}

test("rejects a wrong current PIN", async () => {
  await openChangePin();

  await enterPin("0000");

  expect(screen.getByText("Wrong PIN. 4 tries left.")).toBeOnTheScreen();
  expect(screen.queryByText("Set a new PIN")).not.toBeOnTheScreen();
});

test("confirms the change after the current PIN and two entries of the new PIN", async () => {
  await openChangePin();

  await enterPin(DEMO_PIN);
  await enterNewPinTwice();

  expect(screen.getByRole("heading", { name: "PIN changed" })).toBeOnTheScreen();
});

test("makes the new PIN exit the kiosk", async () => {
  await openChangePin();
  await enterPin(DEMO_PIN);
  await enterNewPinTwice();
  await pressButton("Done");
  await pressButton("Back");
  await pressButton("Start Kiosk");

  await holdHiddenCorner();
  await enterPin(NEW_PIN);

  expect(screen.getByRole("button", { name: "Start Kiosk" })).toBeOnTheScreen();
});

test("shows an error and no confirmation when the write fails", async () => {
  const device = await openChangePin();
  await enterPin(DEMO_PIN);
  device.asyncStorage.setDiskFull(true);

  await enterNewPinTwice();

  expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
  expect(screen.queryByText("PIN changed")).not.toBeOnTheScreen();
});

describe("Forgot PIN", () => {
  test.each([
    ["an accepted passcode", "Set a new PIN", { isPasscodeAccepted: true }],
    ["a rejected passcode", "Enter your current PIN", { isPasscodeAccepted: false }],
    ["no device passcode", "Set a new PIN", { hasPasscode: false }],
  ])("with %s shows %p", async (_, expectedTitle, deviceFields) => {
    Object.assign(await openChangePin(), deviceFields);

    await pressButton("Forgot PIN?");

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  test("changes no stored data except the PIN", async () => {
    const device = await openChangePin({ leads: buildLeads(2), settings: { dimDelaySec: 300 } });
    const dataBefore = await readDeviceData(device);

    await pressButton("Forgot PIN?");
    await enterNewPinTwice();

    const dataAfter = await readDeviceData(device);
    const { pinHash, pinSalt } = dataAfter.settings;
    expect(pinHash).not.toBe(dataBefore.settings.pinHash);
    expect(dataAfter).toEqual({
      ...dataBefore,
      settings: { ...dataBefore.settings, pinHash, pinSalt },
    });
  });
});
