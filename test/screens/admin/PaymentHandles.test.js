import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildHandles } from "../../../dev/records";
import { enterText, pressButton, pressControl } from "../../helpers/interactions";
import { readDeviceData, renderApp } from "../../helpers/renderApp";

const VENMO = ["Venmo", "@juniper"];
const ZELLE = ["Zelle", "pay@example.com"];

async function openHandleList(pairs = []) {
  const device = await renderApp({ paymentHandles: buildHandles(pairs) });
  await pressButton("Settings");
  await pressButton(/^Payment Handles/);
  return device;
}

async function enterNewHandle(labelOption, handle) {
  const device = await openHandleList();
  await pressButton("Add handle");
  await pressControl("radio", labelOption);
  await enterText("Handle or link", handle);
  return device;
}

async function openVenmoHandle() {
  const device = await openHandleList([VENMO, ZELLE]);
  await pressButton(/^@juniper/);
  return device;
}

async function readHandlePairs(device) {
  const { paymentHandles } = await readDeviceData(device);
  return paymentHandles.map(({ label, handle }) => [label, handle]);
}

describe("the list", () => {
  test("has an empty state", async () => {
    await openHandleList();

    expect(screen.getByText("No handles yet")).toBeOnTheScreen();
  });

  test("says which handles have a QR code", async () => {
    await openHandleList([VENMO, ZELLE]);

    expect(screen.getByText("Venmo · shows a QR code")).toBeOnTheScreen();
    expect(screen.getByText("Zelle · text only")).toBeOnTheScreen();
  });

  test("disables Add handle at 6 handles, with the reason", async () => {
    await openHandleList(Array(6).fill(VENMO));

    expect(screen.getByRole("button", { name: "Add handle" })).toBeDisabled();
    expect(screen.getByText(/The list is full/)).toBeOnTheScreen();
  });
});

describe("a new handle", () => {
  test("previews its QR code and URL", async () => {
    await enterNewHandle("Cash App", "juniper");

    expect(screen.getByLabelText("QR code for https://cash.app/$juniper")).toBeOnTheScreen();
    expect(screen.getByText("https://cash.app/$juniper")).toBeOnTheScreen();
  });

  test("previews why it has no QR code", async () => {
    await enterNewHandle("PayPal", "pay@example.com");

    expect(screen.getByText(/needs your PayPal.Me name/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^QR code for/)).not.toBeOnTheScreen();
  });

  test("is stored once after a double tap on Save", async () => {
    const device = await enterNewHandle(...VENMO);
    const saveButton = screen.getByRole("button", { name: "Save handle" });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readHandlePairs(device)).toEqual([VENMO]);
  });

  test("under Other takes the entered name as its label", async () => {
    await enterNewHandle("Other", "https://pay.example.com/juniper");

    await enterText("Name", "Tip jar");
    await pressButton("Save handle");

    expect(screen.getByText("Tip jar · shows a QR code")).toBeOnTheScreen();
  });

  test("shows an error for each blank field", async () => {
    await enterNewHandle("Other", "  ");

    await pressButton("Save handle");

    expect(screen.getByText("Name the app or way to pay.")).toBeOnTheScreen();
    expect(screen.getByText("Enter your handle or payment link.")).toBeOnTheScreen();
  });

  test("stays in the form with an error when the write fails", async () => {
    const device = await enterNewHandle(...VENMO);
    device.asyncStorage.setDiskFull(true);

    await pressButton("Save handle");

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Handle or link")).toHaveDisplayValue("@juniper");
  });

  test("is not discarded without a confirmation", async () => {
    await enterNewHandle(...VENMO);

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("a stored handle", () => {
  test("keeps its position when edited", async () => {
    const device = await openVenmoHandle();

    await enterText("Handle or link", "@juniper-candle");
    await pressButton("Save handle");

    expect(await readHandlePairs(device)).toEqual([["Venmo", "@juniper-candle"], ZELLE]);
  });

  test("with a custom label opens under Other", async () => {
    await openHandleList([["Tip jar", "Cash"]]);

    await pressButton(/Tip jar/);

    expect(screen.getByRole("radio", { name: "Other" })).toBeChecked();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Tip jar");
  });

  test.each([
    ["is deleted", "Delete", [ZELLE]],
    ["is kept", "Cancel", [VENMO, ZELLE]],
  ])("%s after %p in the delete dialog", async (_, buttonName, expectedPairs) => {
    const device = await openVenmoHandle();

    await pressButton("Delete handle");
    await pressButton(buttonName);

    expect(await readHandlePairs(device)).toEqual(expectedPairs);
  });

  test("returns to the list when deleted with unsaved changes", async () => {
    await openVenmoHandle();
    await enterText("Handle or link", "@unsaved");

    await pressButton("Delete handle");
    await pressButton("Delete");

    expect(screen.getByText("1 of 6 handles")).toBeOnTheScreen();
  });

  test("shows an error when its deletion fails", async () => {
    const device = await openVenmoHandle();
    device.asyncStorage.setDiskFull(true);

    await pressButton("Delete handle");
    await pressButton("Delete");

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
  });
});
