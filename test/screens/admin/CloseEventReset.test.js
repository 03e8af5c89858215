import { screen } from "@testing-library/react-native";
import { buildEvent, buildLead, buildSurvey, buildWin } from "../../../dev/records";
import { getBackupPath } from "../../../src/store/filePaths";
import {
  closeAndReset,
  exportAndConfirm,
  queryResetButton,
  renderReset,
  renderResults,
  submitSurvey,
} from "../../helpers/closing";
import { createDevice } from "../../helpers/createDevice";
import { enterText, exitKiosk, pressButton, signUpGuest } from "../../helpers/interactions";
import { parseEventCsv } from "../../helpers/parseCsv";
import { launchApp, readDeviceData, setAppState } from "../../helpers/renderApp";

describe("the export confirmation", () => {
  test('offers Close and Reset after "Yes, I have it"', async () => {
    await renderResults();

    await exportAndConfirm();

    expect(screen.getByRole("button", { name: "Close and Reset" })).toBeOnTheScreen();
  });

  test('stays on the results after "No, I cancelled"', async () => {
    await renderResults();
    await pressButton("Export CSV");

    await pressButton("No, I cancelled");

    expect(screen.getByText("Export CSV")).toBeOnTheScreen();
    expect(queryResetButton()).not.toBeOnTheScreen();
  });

  test("is withdrawn by a new lead", async () => {
    await renderResults();
    await exportAndConfirm();
    await pressButton("Back");
    await pressButton("Reopen event");
    await pressButton("Start Kiosk");
    await signUpGuest("late@example.com");
    await exitKiosk();

    await pressButton(/^Close Event/);
    await pressButton("See results");

    expect(screen.getByText("Export CSV")).toBeOnTheScreen();
    expect(queryResetButton()).not.toBeOnTheScreen();
  });

  test.each([
    ["is withdrawn by a changed survey", "600", false],
    ["is kept by an unchanged survey", "500", true],
  ])("%s", async (_, totalSales, isResetOffered) => {
    await renderReset();
    await pressButton("Back to results");
    await pressButton(/^Edit survey/);

    await submitSurvey({ "Total sales": totalSales });

    expect(screen.getByLabelText(`Total sales: $${totalSales}.00`)).toBeOnTheScreen();
    expect(queryResetButton() !== null).toBe(isResetOffered);
  });
});

describe("Close and Reset", () => {
  test("first says what is deleted, what is kept and how long the export stays", async () => {
    await renderReset();

    await pressButton("Close and Reset");

    expect(screen.getByText(/deletes 2 leads.*settings are kept.*up to 7 days/)).toBeOnTheScreen();
  });

  test("returns to Home", async () => {
    await renderReset();

    await closeAndReset();

    expect(screen.getByText("No event yet, create one")).toBeOnTheScreen();
  });

  test("leaves no email or name in a stored value or a backup", async () => {
    const lead = buildLead({ email: "maya@example.com", name: "Maya" });
    const draft = [{ field: "name", value: "Maya", updatedAt: lead.createdAt }];
    const device = await renderReset({ leads: [lead], drawingWins: [buildWin(lead)], draft });
    await setAppState("background");
    expect(device.documentFiles.files.size).toBe(1);

    await closeAndReset();

    const storedEntries = [...device.asyncStorage.disk, ...device.documentFiles.files];
    expect(JSON.stringify(storedEntries)).not.toMatch(/maya|@/i);
  });

  test("keeps the leads when the write fails", async () => {
    const device = await renderReset();
    device.asyncStorage.setDiskFull(true);

    await closeAndReset();

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect((await readDeviceData(device)).leads).toHaveLength(2);
  });
});

describe("Reset without export", () => {
  async function submitConfirmation(text) {
    await pressButton("Reset without export");
    await enterText("Type RESET to confirm", text);
    await pressButton("Delete leads and reset");
  }

  test("closes the event after RESET is typed", async () => {
    await renderResults();

    await submitConfirmation("RESET");

    expect(screen.getByText("No event yet, create one")).toBeOnTheScreen();
  });

  test.each(["", "REST"])('keeps the leads after "%s" is typed', async (text) => {
    const device = await renderResults();

    await submitConfirmation(text);

    expect(screen.getByRole("alert", { name: "Type RESET to confirm." })).toBeOnTheScreen();
    expect((await readDeviceData(device)).leads).toHaveLength(2);
  });
});

describe("with an unreadable lead page", () => {
  async function renderWithMissingLeads() {
    const event = buildEvent({ status: "closing", exportConfirmedAt: new Date().toISOString() });
    const leads = [buildLead({ ticket: 1 }), buildLead({ ticket: 101 })];
    const device = createDevice({ events: [event], surveys: [buildSurvey()], leads });
    device.asyncStorage.disk.set(`boothlight:leads:${event.id}:0`, "[");
    await device.documentFiles.writeText(getBackupPath(event.id), "ticket,email");
    await launchApp(device);
    await pressButton("Finish closing");
    return device;
  }

  test("says why Close and Reset is unavailable", async () => {
    await renderWithMissingLeads();

    expect(screen.getByText("Tickets #1 to #100 can't be read")).toBeOnTheScreen();
    expect(screen.getByText("Close and Reset isn't available")).toBeOnTheScreen();
  });

  test("exports the readable leads", async () => {
    const device = await renderWithMissingLeads();

    await pressButton("Export CSV");

    expect(parseEventCsv(device.sharedFiles[0].text).leads).toMatchObject([{ ticket: "101" }]);
  });

  test("does not offer Close and Reset after an export", async () => {
    await renderWithMissingLeads();

    await pressButton("Export CSV");

    expect(screen.queryByText("Did you send or save the file?")).not.toBeOnTheScreen();
    expect(queryResetButton()).not.toBeOnTheScreen();
  });

  test("warns that a reset without export deletes the backup", async () => {
    await renderWithMissingLeads();

    await pressButton("Reset without export");

    expect(screen.getByText("The backup is deleted too")).toBeOnTheScreen();
  });
});
