import { screen, within } from "@testing-library/react-native";
import { getWheelDegrees } from "./getWheelDegrees";
import { pressButton } from "./interactions";
import { renderEvent } from "./renderApp";

// The wheel is hidden from screen readers.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Navigates from Home to the screen of the Settings row `title`. */
export async function openSettingsRow(title) {
  await pressButton("Settings");
  await pressButton(new RegExp(`^${title},`));
}

/** Starts the app with the upgrade and an open event, and opens Wheel Editor. */
export async function renderWheelEditor(data) {
  const device = await renderEvent({ settings: { proUnlocked: true }, ...data });
  await openSettingsRow("Wheel Editor");
  return device;
}

/** Returns the labels of the wheel on the topmost screen, clockwise from the first slice. */
export function getSliceLabels() {
  const face = screen.getAllByTestId("wheel-face", INCLUDE_HIDDEN).at(-1);
  return within(face)
    .getAllByText(/./, INCLUDE_HIDDEN)
    .map((text) => text.props.children);
}

export function getLabelUnderPointer() {
  const labels = getSliceLabels();
  const pointerDegrees = 360 - (getWheelDegrees() % 360);
  return labels[Math.round((pointerDegrees / 360) * labels.length) % labels.length];
}
