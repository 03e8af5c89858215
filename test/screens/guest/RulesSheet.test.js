import { screen } from "@testing-library/react-native";
import { pressButton } from "../../helpers/interactions";
import { renderKiosk } from "../../helpers/renderApp";

test.each([
  /Juniper collects your email/,
  "No purchase needed",
  /Apple and Google are not sponsors/,
  "hello@example.com",
  "Ages 18 and up.",
])("the sheet says %s", async (text) => {
  await renderKiosk({
    branding: {
      businessName: "Juniper",
      contactDetails: "hello@example.com",
      customRules: "Ages 18 and up.",
    },
  });

  await pressButton("Rules and privacy");

  expect(screen.getByText(text)).toBeOnTheScreen();
});
