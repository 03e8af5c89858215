import { screen } from "@testing-library/react-native";
import { advanceSeconds, enterText, pressButton, submitEmail } from "../../helpers/interactions";
import { readDeviceData, renderKiosk } from "../../helpers/renderApp";

function listChipLabels() {
  return screen
    .queryAllByRole("button", { name: /^@/ })
    .map(({ props }) => props.accessibilityLabel);
}

describe("domain chips", () => {
  test.each([
    [
      "guest",
      ["@gmail.com", "@yahoo.com", "@hotmail.com", "@icloud.com", "@outlook.com", "@aol.com"],
    ],
    ["guest@H", ["@hotmail.com"]],
    ["guest@example", []],
  ])("for %j are %j", async (text, expectedLabels) => {
    await renderKiosk();

    await enterText("Email", text);

    expect(listChipLabels()).toEqual(expectedLabels);
  });

  test.each(["guest", "guest ", "guest@", "guest@gm"])("complete %j in one tap", async (text) => {
    await renderKiosk();
    await enterText("Email", text);

    await pressButton("@gmail.com");

    expect(screen.getByLabelText("Email")).toHaveDisplayValue("guest@gmail.com");
  });
});

describe("a likely typo", () => {
  async function submitTypo() {
    const device = await renderKiosk();
    await submitEmail("guest@gamil.com");
    return device;
  }

  test("is questioned before the lead is saved", async () => {
    const device = await submitTypo();

    expect(screen.getByText("Did you mean @gmail.com?")).toBeOnTheScreen();
    expect((await readDeviceData(device)).leads).toEqual([]);
  });

  test("is fixed in one tap", async () => {
    await submitTypo();

    await pressButton(/^Fix it/);

    expect(screen.getByLabelText("Email")).toHaveDisplayValue("guest@gmail.com");
  });

  test("is kept as typed on a second submit", async () => {
    const device = await submitTypo();
    await advanceSeconds(1);

    await pressButton("Spin the wheel");

    expect((await readDeviceData(device)).leads).toMatchObject([{ email: "guest@gamil.com" }]);
  });

  test("is not confirmed by a double tap", async () => {
    const device = await submitTypo();

    await pressButton("Spin the wheel");

    expect((await readDeviceData(device)).leads).toEqual([]);
  });
});
