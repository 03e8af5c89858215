import { screen } from "@testing-library/react-native";
import { buildHandles, buildLead, buildSlots } from "../../dev/records";
import {
  closeAndReset,
  exportAndConfirm,
  renderResults,
  renderSurvey,
  submitSurvey,
} from "../helpers/closing";
import { enterText, pressButton, pressControl, submitEmail } from "../helpers/interactions";
import { parseEventCsv } from "../helpers/parseCsv";
import { readDeviceData } from "../helpers/renderApp";

test("check 10: the net profit and the ROI appear on screen and in the CSV summary", async () => {
  const device = await renderSurvey();

  await submitSurvey({
    "Total sales": "500",
    "Booth fee": "100",
    "Other costs": "50",
    "Cost of goods": "50",
  });
  expect(screen.getByLabelText("Net profit: $300.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Return (ROI): 150.00%")).toBeOnTheScreen();

  await pressButton("Export CSV");
  expect(parseEventCsv(device.sharedFiles[0].text).summary).toMatchObject({
    net_profit: "300.00",
    roi_percent: "150.00",
  });
});

test("check 11: notes with a comma and a quote stay in one cell", async () => {
  const notes = 'Wants 12" candles, two boxes';
  const device = await renderResults({ leads: [buildLead({ notes })] });

  await pressButton("Export CSV");

  expect(parseEventCsv(device.sharedFiles[0].text).leads[0].notes).toBe(notes);
});

test("check 12: a reset deletes the leads, keeps the setup and restarts at ticket #1", async () => {
  const setup = {
    wheelSlots: buildSlots([{ label: "Sticker" }, { label: "Candle" }]),
    paymentHandles: buildHandles([["Cash App", "$JuniperCandle"]]),
  };
  const device = await renderResults(setup);
  await exportAndConfirm();

  await closeAndReset();
  await pressButton("Create event");
  await enterText("Event name", "Night market");
  await pressControl("radio", "Pop-up shop");
  await pressButton("Save event");
  expect(screen.getByLabelText("Leads: 0")).toBeOnTheScreen();
  expect(await readDeviceData(device)).toMatchObject({ ...setup, leads: [] });

  await pressButton("Start Kiosk");
  await submitEmail("guest2@example.com");
  expect(screen.getByText("#1")).toBeOnTheScreen();
});
