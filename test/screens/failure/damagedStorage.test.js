import { screen } from "@testing-library/react-native";
import { buildLeads } from "../../../dev/records";
import { enterPin, exitKiosk, pressButton } from "../../helpers/interactions";
import { relaunchApp, renderKiosk } from "../../helpers/renderApp";

/** Backs up 150 leads, applies `damageStorage` to the device's AsyncStorage, and relaunches. */
async function relaunchWithDamage(damageStorage) {
  const device = await renderKiosk({ leads: buildLeads(150) });
  await exitKiosk();
  damageStorage(device.asyncStorage);
  await relaunchApp(device);
  return device;
}

const SHARED_BACKUP = [{ text: expect.stringContaining("guest1@example.com") }];

describe("a failed load", () => {
  const corruptSettings = ({ disk }) => disk.set("boothlight:settings", "{");

  test.each([
    ["unparsable settings", corruptSettings],
    ["missing settings", ({ disk }) => disk.delete("boothlight:settings")],
    ["a rejected read", (storage) => storage.failNextRead("boothlight:settings")],
  ])("shows an error screen, not PIN Setup, after %s", async (description, damageStorage) => {
    await relaunchWithDamage(damageStorage);

    expect(screen.getByText("We couldn't open your data")).toBeOnTheScreen();
  });

  test("asks for an update when the format is newer", async () => {
    await relaunchWithDamage(({ disk }) => disk.set("boothlight:formatVersion", "2"));

    expect(screen.getByText("Update Boothlight")).toBeOnTheScreen();
  });

  test("offers the backup", async () => {
    const device = await relaunchWithDamage(corruptSettings);

    await pressButton(/^Backup from/);

    expect(device.sharedFiles).toMatchObject(SHARED_BACKUP);
  });

  test("withholds the backup on a device without a passcode", async () => {
    const device = await relaunchWithDamage(corruptSettings);
    device.hasPasscode = false;

    await pressButton(/^Backup from/);

    expect(device.sharedFiles).toEqual([]);
  });
});

describe("a corrupt lead page", () => {
  const corruptFirstPage = ({ disk }) => disk.set("boothlight:leads:event-1:0", "[{");

  test("is named on Home", async () => {
    await relaunchWithDamage(corruptFirstPage);

    expect(screen.getByText("Tickets #1 to #100 can't be read")).toBeOnTheScreen();
  });

  test("can be recovered from the backup", async () => {
    const device = await relaunchWithDamage(corruptFirstPage);

    await pressButton("Share backup");

    expect(device.sharedFiles).toMatchObject(SHARED_BACKUP);
  });
});

describe("a backup whose event was erased", () => {
  async function relaunchErased() {
    const device = await relaunchWithDamage(({ disk }) => disk.clear());
    await enterPin("9999");
    await enterPin("9999");
    return device;
  }

  test.each([true, false])("is shared from Home when hasPasscode is %s", async (hasPasscode) => {
    const device = await relaunchErased();
    device.hasPasscode = hasPasscode;

    await pressButton("Share backup");

    expect(device.sharedFiles).toMatchObject(SHARED_BACKUP);
  });

  test("is not shared when the passcode is refused", async () => {
    const device = await relaunchErased();
    device.isPasscodeAccepted = false;

    await pressButton("Share backup");

    expect(device.sharedFiles).toEqual([]);
  });

  test("is deleted after a confirmation", async () => {
    const device = await relaunchErased();

    await pressButton("Delete backup");
    await pressButton("Delete");

    expect(device.documentFiles.files.size).toBe(0);
  });
});
