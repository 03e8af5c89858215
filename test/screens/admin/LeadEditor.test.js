import { screen } from "@testing-library/react-native";
import { enterText, pressButton } from "../../helpers/interactions";
import { readOpenedLead, renderLeadDetail } from "../../helpers/renderLeadDetail";

async function renderLeadEditor() {
  const device = await renderLeadDetail();
  await pressButton("Edit email and name");
  return device;
}

async function saveField(label, text) {
  await enterText(label, text);
  await pressButton("Save changes");
}

test("Lead Detail shows the corrected email, trimmed and lowercased", async () => {
  await renderLeadEditor();

  await saveField("Email", " Maya@Example.com ");

  expect(screen.getByText("maya@example.com")).toBeOnTheScreen();
});

test("stores a new name with the email unchanged", async () => {
  const device = await renderLeadEditor();

  await saveField("Name", "Maya");

  expect(await readOpenedLead(device)).toMatchObject({ email: "guest2@example.com", name: "Maya" });
});

test.each([
  ["Email", "Add the ending, like .com.", "maya@example"],
  ["Email", "Ticket #1 already has this email.", "GUEST1@example.com"],
  ["Name", "Use 80 characters or fewer.", "a".repeat(81)],
])("rejects an invalid %s with %j", async (label, expectedMessage, text) => {
  const device = await renderLeadEditor();

  await saveField(label, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readOpenedLead(device)).toMatchObject({ email: "guest2@example.com", name: null });
});

test("shows a failed write", async () => {
  const device = await renderLeadEditor();
  device.asyncStorage.setDiskFull(true);

  await saveField("Name", "Maya");

  expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
});

test("asks before leaving with unsaved changes", async () => {
  await renderLeadEditor();
  await enterText("Name", "Maya");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
