import { buildLead } from "../../dev/records";
import { pressButton } from "./interactions";
import { readDeviceData, renderEvent } from "./renderApp";

/** Navigates from Home to the lead with `ticket`. */
export async function openLeadDetail(ticket) {
  await pressButton(/^Leads,/);
  await pressButton(new RegExp(`^Ticket #${ticket},`));
}

/** Stores two leads and opens Lead Detail for ticket #2, whose fields `fields` overrides. */
export async function renderLeadDetail(fields, data) {
  const leads = [buildLead({ ticket: 1 }), buildLead({ ticket: 2, ...fields })];
  const device = await renderEvent({ leads, ...data });
  await openLeadDetail(2);
  return device;
}

/** Reads the stored record of the lead that `renderLeadDetail` opened. */
export async function readOpenedLead(device) {
  const { leads } = await readDeviceData(device);
  return leads.find(({ ticket }) => ticket === 2);
}
