import { screen, within } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { kioskThemes } from "../../../src/theme/tokens";
import { enterText, pressButton, pressControl } from "../../helpers/interactions";
import { readDeviceData, renderEvent } from "../../helpers/renderApp";

const PICKED_URI = "file:///cache/picked.png";

async function openBranding(data) {
  const device = await renderEvent(data);
  await pressButton("Settings");
  await pressButton(/^Branding/);
  return device;
}

async function openBrandingWithLogo() {
  const device = await openBranding({ branding: { logoFileName: "old.png" } });
  await device.documentFiles.writeText("logos/old.png", "old logo");
  return device;
}

async function pickLogo(device, imageUri) {
  device.pickedImageUri = imageUri;
  await pressButton(/^(Add a|Replace) logo/);
}

async function saveAndStartKiosk() {
  await pressButton("Save branding");
  await pressButton("Back");
  await pressButton("Start Kiosk");
}

async function readLogoFiles({ documentFiles }) {
  const files = await documentFiles.listFiles("logos");
  return files.map(({ path }) => documentFiles.files.get(path).text);
}

function getPreview() {
  return within(screen.getByLabelText(/^Kiosk preview/));
}

describe("the preview", () => {
  test("shows the unsaved name and headline", async () => {
    await openBranding();

    await enterText("Business name", "Juniper");
    await enterText("Headline", "Win a candle");

    expect(getPreview().getByText("Juniper")).toBeOnTheScreen();
    expect(getPreview().getByText("Win a candle")).toBeOnTheScreen();
  });

  test("replaces a blank headline with the reward mode's default", async () => {
    await openBranding({ event: { rewardMode: "drawing" } });

    await enterText("Headline", "  ");

    expect(getPreview().getByText("Sign up, enter to win")).toBeOnTheScreen();
  });

  test("uses the unsaved theme", async () => {
    await openBranding({ branding: { businessName: "Juniper" } });

    await pressControl("radio", "Berry");

    expect(getPreview().getByText("Juniper")).toHaveStyle({
      color: kioskThemes.berry.colors.kioskCaption,
    });
  });
});

describe("the kiosk", () => {
  test("shows the saved branding", async () => {
    const device = await openBranding();
    await enterText("Business name", "Juniper");
    await enterText("Headline", "Win a candle");
    await pressControl("radio", "Forest");
    await pickLogo(device, PICKED_URI);

    await saveAndStartKiosk();

    expect(screen.getByRole("heading", { name: "Win a candle" })).toBeOnTheScreen();
    expect(screen.getByText("Juniper")).toHaveStyle({
      color: kioskThemes.forest.colors.kioskCaption,
    });
    expect(screen.getByLabelText("Juniper logo")).toBeOnTheScreen();
  });

  test("shows the saved contact details and rules under Rules and privacy", async () => {
    await openBranding();
    await enterText("Contact details", "hello@example.com");
    await enterText("Your own rules", "Adults only.");
    await saveAndStartKiosk();

    await pressButton(/Rules and privacy/);

    expect(screen.getByText("hello@example.com")).toBeOnTheScreen();
    expect(screen.getByText("Adults only.")).toBeOnTheScreen();
  });
});

describe("the logo", () => {
  test("is replaced by a copy of the picked image", async () => {
    const device = await openBrandingWithLogo();

    await pickLogo(device, PICKED_URI);
    await pressButton("Save branding");

    expect(await readLogoFiles(device)).toEqual([`copy of ${PICKED_URI}`]);
  });

  test("is removed together with its file", async () => {
    const device = await openBrandingWithLogo();

    await pressButton("Remove logo");
    await pressButton("Save branding");

    expect((await readDeviceData(device)).branding.logoFileName).toBeNull();
    expect(await readLogoFiles(device)).toEqual([]);
  });

  test("stays when the picker is cancelled", async () => {
    const device = await openBrandingWithLogo();

    await pickLogo(device, null);

    expect(getPreview().getByLabelText("logo")).toBeOnTheScreen();
  });

  test("shows an error when the picker fails", async () => {
    await openBranding();
    launchImageLibraryAsync.mockRejectedValueOnce(new Error("Failed to read the image"));

    await pressButton(/^Add a logo/);

    expect(screen.getByText(/We couldn't get that picture/)).toBeOnTheScreen();
  });

  test("shows an error when the picked image cannot be copied", async () => {
    const device = await openBranding();
    jest.spyOn(device.documentFiles, "copyFrom").mockRejectedValue(new Error("No space left"));
    await pickLogo(device, PICKED_URI);

    await pressButton("Save branding");

    expect(screen.getByText(/We couldn't save that logo/)).toBeOnTheScreen();
  });

  test("has one file after a failed save is retried", async () => {
    const device = await openBranding();
    await pickLogo(device, PICKED_URI);
    device.asyncStorage.interruptWrite();
    await pressButton("Save branding");

    await pressButton("Save branding");

    expect(await readLogoFiles(device)).toHaveLength(1);
  });
});

describe("the form", () => {
  test.each([
    ["Business name", 40],
    ["Headline", 48],
    ["Contact details", 120],
    ["Your own rules", 1000],
  ])("rejects %p above %i characters", async (label, maxLength) => {
    await openBranding();

    await enterText(label, "x".repeat(maxLength + 1));
    await pressButton("Save branding");

    expect(screen.getByText(`Use ${maxLength} characters or fewer.`)).toBeOnTheScreen();
  });

  test("keeps its text and shows an error when the write fails", async () => {
    const device = await openBranding();
    await enterText("Business name", "Juniper");
    device.asyncStorage.setDiskFull(true);

    await pressButton("Save branding");

    expect(screen.getByText(/We couldn't save that\./)).toBeOnTheScreen();
    expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Juniper");
  });

  test("asks before it discards a change", async () => {
    await openBranding();
    await pressControl("radio", "Ember");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
