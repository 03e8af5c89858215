import { screen } from "@testing-library/react-native";
import { renderApp } from "../helpers/renderApp";
import { openSettingsRow } from "../helpers/wheelScreens";

test("check 9: without the upgrade, the slots are read-only with an Upgrade button", async () => {
  await renderApp();

  await openSettingsRow("Wheel Editor");

  const buttonNames = screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
  expect(screen.getAllByLabelText(/, locked$/)).toHaveLength(6);
  expect(buttonNames).toEqual(["Back", "Upgrade to edit", "Test spin"]);
});
