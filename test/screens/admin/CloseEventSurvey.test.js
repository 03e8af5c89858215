import { screen } from "@testing-library/react-native";
import { getLocales, useLocales } from "expo-localization";
import { renderResults, renderSurvey, submitSurvey } from "../../helpers/closing";
import { enterText, pressButton } from "../../helpers/interactions";
import { readDeviceData } from "../../helpers/renderApp";

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  useLocales: jest.fn(),
}));

beforeEach(() => {
  useLocales.mockReturnValue(getLocales());
});

test("reads a booth fee of 12,50 as 12.50", async () => {
  await renderSurvey();

  await submitSurvey({ "Booth fee": "12,50" });

  expect(screen.getByLabelText("Booth fee: −$12.50")).toBeOnTheScreen();
});

test.each([
  ["Booth fee", "-5", "Booth fee: use an amount of 0 or more."],
  ["Booth fee", "1.234", "Booth fee: use at most 2 decimals, like 50.00."],
  ["Total sales", "10000000", "Total sales: use an amount up to 9,999,999.99."],
])("refuses %s %s with a message that names the field", async (label, text, message) => {
  await renderSurvey();

  await submitSurvey({ [label]: text });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test("refuses conditions over 200 characters", async () => {
  await renderSurvey();

  await submitSurvey({ "Weather and traffic": "x".repeat(201) });

  expect(screen.getByText("Use 200 characters or fewer.")).toBeOnTheScreen();
});

test("saves nothing without a rating", async () => {
  const device = await renderSurvey();

  await pressButton("See results");

  expect(screen.getByText("Rate the venue from 1 to 5 stars.")).toBeOnTheScreen();
  expect((await readDeviceData(device)).surveys).toEqual([]);
});

test("keeps the typed text when the write fails", async () => {
  const device = await renderSurvey();
  device.asyncStorage.setDiskFull(true);

  await submitSurvey({ "Total sales": "500" });

  expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Total sales")).toHaveDisplayValue("500");
});

test("asks before it discards typed text", async () => {
  await renderSurvey();
  await enterText("Total sales", "500");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("goes back to Home without a question once the survey is saved", async () => {
  await renderSurvey();
  await submitSurvey();

  await pressButton("Back");

  expect(screen.getByText("Finish closing")).toBeOnTheScreen();
});

describe("on a German device", () => {
  beforeEach(() => {
    useLocales.mockReturnValue([
      {
        languageTag: "de-DE",
        currencySymbol: "€",
        decimalSeparator: ",",
        digitGroupingSeparator: ".",
      },
    ]);
  });

  test("reads 1.234 as a grouped amount", async () => {
    await renderSurvey();

    await submitSurvey({ "Total sales": "1.234" });

    expect(screen.getByLabelText("Net profit: €1.234,00")).toBeOnTheScreen();
  });

  test("prefills a saved survey with the device's symbols", async () => {
    await renderResults({ survey: { totalSalesCents: 125_050, conditions: "Rain" } });

    await pressButton(/^Edit survey/);

    expect(screen.getByLabelText("4 stars, Good")).toBeChecked();
    expect(screen.getByLabelText("Weather and traffic")).toHaveDisplayValue("Rain");
    expect(screen.getByLabelText("Total sales")).toHaveDisplayValue("1250,50");
    expect(screen.getAllByText("€")).toHaveLength(4);
  });
});
