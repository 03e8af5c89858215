import { screen } from "@testing-library/react-native";
import { buildLeads, buildSurvey } from "../../dev/records";
import { enterText, pressButton, pressControl } from "./interactions";
import { renderEvent } from "./renderApp";

/** Opens Close Event at its survey step. */
export async function renderSurvey(data) {
  const device = await renderEvent(data);
  await pressButton(/^Close Event/);
  return device;
}

/** Opens Close Event at its results step. `event` and `survey` override single fields. */
export async function renderResults({ event, survey, ...data } = {}) {
  const device = await renderEvent({
    event: { status: "closing", ...event },
    surveys: [buildSurvey(survey)],
    leads: buildLeads(2),
    ...data,
  });
  await pressButton("Finish closing");
  return device;
}

/** Opens Close Event at its reset step, with an export already confirmed. */
export function renderReset(data) {
  return renderResults({ event: { exportConfirmedAt: new Date().toISOString() }, ...data });
}

/** Rates the venue, fills in `textsByLabel` and presses "See results". */
export async function submitSurvey(textsByLabel = {}) {
  await pressControl("radio", "4 stars, Good");
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
  await pressButton("See results");
}

export async function exportAndConfirm() {
  await pressButton("Export CSV");
  await pressButton("Yes, I have it");
}

export async function closeAndReset() {
  await pressButton("Close and Reset");
  await pressButton("Delete leads and reset");
}

/** Returns "Close and Reset" or the button that leads to it, or null if neither is offered. */
export function queryResetButton() {
  return screen.queryByLabelText(/^(Close and Reset|Continue to reset)$/);
}
