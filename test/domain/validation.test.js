import { validateText } from "../../src/domain/validation";

test.each([
  [24, null],
  [25, "Use 24 characters or fewer."],
])("%i emoji against a limit of 24 characters give %j", (emojiCount, expectedMessage) => {
  expect(validateText("🎁".repeat(emojiCount), { maxLength: 24 })).toBe(expectedMessage);
});
