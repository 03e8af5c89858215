import { screen } from "@testing-library/react-native";
import { exitKiosk, pressButton, signUpGuest } from "../helpers/interactions";
import { renderKiosk } from "../helpers/renderApp";

test("check 4: two different emails get tickets #1 and #2, and both leads are listed", async () => {
  await renderKiosk();

  await signUpGuest("ana@example.com");
  await signUpGuest("ben@example.com");
  await exitKiosk();
  await pressButton(/^Leads,/);

  expect(screen.getByRole("button", { name: /^Ticket #1, ana@example.com/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Ticket #2, ben@example.com/ })).toBeOnTheScreen();
});
