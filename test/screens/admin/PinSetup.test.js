import { createHash } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { enterPin } from "../../helpers/interactions";
import { readDeviceData, renderApp } from "../../helpers/renderApp";

async function setFirstPin(pin) {
  const device = await renderApp(null);
  await enterPin(pin);
  await enterPin(pin);
  return (await readDeviceData(device)).settings;
}

test("stores the PIN as a salted SHA-256 hash", async () => {
  const { pinHash, pinSalt } = await setFirstPin("246813");

  expect(pinSalt).toHaveLength(36);
  expect(pinHash).toBe(createHash("sha256").update(`${pinSalt}:246813`).digest("hex"));
});

test("does not accept fewer than 4 digits", async () => {
  await renderApp(null);

  await enterPin("123");

  expect(screen.getByText("Set your PIN")).toBeOnTheScreen();
});

test("starts again when the two entries differ", async () => {
  await renderApp(null);

  await enterPin("1234");
  await enterPin("4321");

  expect(screen.getByText("Those PINs didn't match. Start again.")).toBeOnTheScreen();
});

test("shows a failed save", async () => {
  const device = await renderApp(null);
  device.asyncStorage.setDiskFull(true);

  await enterPin("1234");
  await enterPin("1234");

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn't save/);
});
