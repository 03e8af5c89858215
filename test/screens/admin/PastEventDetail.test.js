import { screen } from "@testing-library/react-native";
import { buildClosedEvent, buildEvent, buildSurvey } from "../../../dev/records";
import { getEventExportDirectory } from "../../../src/store/filePaths";
import { closeAndReset, exportAndConfirm, renderResults } from "../../helpers/closing";
import { createDevice } from "../../helpers/createDevice";
import { pressButton } from "../../helpers/interactions";
import { launchApp, readDeviceData } from "../../helpers/renderApp";

const DAY_MS = 24 * 3_600_000;
const FILE_NAME = "spring-fair-2027-04-17-leads.csv";

const pastEvent = buildClosedEvent({ name: "Spring Fair", leadCount: 50, buyerCount: 10 });
const survey = buildSurvey({ eventId: pastEvent.id });

/** `exportAgesMs` maps the name of each cached export to its age at launch. */
async function renderDetail({ exportAgesMs = {}, ...data } = {}) {
  const device = createDevice({ events: [pastEvent], surveys: [survey], ...data });
  for (const [fileName, ageMs] of Object.entries(exportAgesMs)) {
    const path = `${getEventExportDirectory(pastEvent.id)}/${fileName}`;
    device.cacheFiles.files.set(path, { text: "ticket,email", modifiedAtMs: Date.now() - ageMs });
  }
  await launchApp(device);
  await pressButton(/^Past Events/);
  await pressButton(/^Spring Fair/);
  return device;
}

async function deleteEvent() {
  await pressButton("Delete event");
  await pressButton("Delete");
}

test("shows the survey and the results", async () => {
  await renderDetail();

  expect(screen.getByLabelText("4 of 5 stars")).toBeOnTheScreen();
  expect(screen.getByText(survey.conditions)).toBeOnTheScreen();
  expect(screen.getByLabelText("Net profit: $300.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Were buyers: 20%")).toBeOnTheScreen();
});

test("says so when the event has no survey", async () => {
  await renderDetail({ surveys: [] });

  expect(screen.getByText("No survey was saved")).toBeOnTheScreen();
});

describe("Repeat this event", () => {
  test("creates a prefilled event and shows it on Home", async () => {
    await renderDetail();

    await pressButton("Repeat this event");
    await pressButton("Save event");

    expect(screen.getByText("Spring Fair")).toBeOnTheScreen();
    expect(screen.getByText("Start Kiosk")).toBeOnTheScreen();
  });

  test("says why it is unavailable while another event is open", async () => {
    await renderDetail({ events: [pastEvent, buildEvent()] });

    expect(screen.getByRole("button", { name: "Repeat this event" })).toBeDisabled();
    expect(screen.getByText(/Close your current event before/)).toBeOnTheScreen();
  });
});

describe("Delete event", () => {
  test("keeps the event when the dialog is cancelled", async () => {
    const device = await renderDetail();
    await pressButton("Delete event");

    await pressButton("Cancel");

    expect((await readDeviceData(device)).events).toEqual([pastEvent]);
  });

  test("deletes the event, its survey and its cached export", async () => {
    const device = await renderDetail({ exportAgesMs: { [FILE_NAME]: 0 } });

    await deleteEvent();

    expect(await readDeviceData(device)).toMatchObject({ events: [], surveys: [] });
    expect(device.cacheFiles.files.size).toBe(0);
  });

  test("returns to Past Events", async () => {
    await renderDetail();

    await deleteEvent();

    expect(screen.getByText("No past events yet")).toBeOnTheScreen();
  });

  test("shows an error when the write fails", async () => {
    const device = await renderDetail();
    device.asyncStorage.setDiskFull(true);

    await deleteEvent();

    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
  });
});

describe("Share the CSV again", () => {
  test("shares the file that was exported before the reset", async () => {
    const device = await renderResults();
    await exportAndConfirm();
    await closeAndReset();
    await pressButton(/^Past Events/);
    await pressButton(/^Riverside Spring Market/);

    await pressButton(/^Share the CSV again/);

    const [exportedFile] = device.sharedFiles;
    expect(device.sharedFiles).toEqual([exportedFile, exportedFile]);
  });

  test("shares the newest full CSV, whatever the event's name was then", async () => {
    const device = await renderDetail({
      exportAgesMs: {
        [FILE_NAME]: 2 * DAY_MS,
        "fair-leads.csv": DAY_MS,
        "fair-mailing-list.csv": 0,
      },
    });

    await pressButton(/^Share the CSV again/);

    expect(device.sharedFiles[0].name).toBe("fair-leads.csv");
  });

  test("shows the export time of a file that is exactly 7 days old", async () => {
    await renderDetail({ exportAgesMs: { [FILE_NAME]: 7 * DAY_MS } });

    expect(screen.getByText(/^Exported Apr 10, 3:12 PM/)).toBeOnTheScreen();
  });

  test("says that a file which was never confirmed may be incomplete", async () => {
    await renderDetail({ exportAgesMs: { [FILE_NAME]: DAY_MS } });

    expect(screen.getByText(/It may lack later leads and figures/)).toBeOnTheScreen();
  });

  test("is gone with its file at the first launch after 7 days", async () => {
    const device = await renderDetail({ exportAgesMs: { [FILE_NAME]: 7 * DAY_MS + 1 } });

    expect(device.cacheFiles.files.size).toBe(0);
    expect(screen.queryByText("Share the CSV again")).not.toBeOnTheScreen();
  });

  test("says so when the system has cleared the cache", async () => {
    const device = await renderDetail({ exportAgesMs: { [FILE_NAME]: 0 } });
    device.cacheFiles.files.clear();

    await pressButton(/^Share the CSV again/);

    expect(screen.getByText("That file is no longer on this device.")).toBeOnTheScreen();
  });
});
