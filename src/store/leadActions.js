import { WITHOUT_MARKETING_CONSENT } from "../domain/consent.js";
import { parseContactForm, validateNotes } from "../domain/lead.js";
import { findLeadByEmail, findLeadByTicket } from "../domain/leadPages.js";
import { buildPageWithoutLead, commitLeadFields } from "./leadWrites.js";

export function createLeadActions(context) {
  const { actions, getState, createQueuedAction, commit, commitCurrentEvent } = context;

  /** Creates an action `(ticket, value)` that calls `action(lead, value)` in the write queue. */
  function createLeadAction(action) {
    return createQueuedAction((ticket, value) => {
      const lead = findLeadByTicket(getState().leadPages, ticket);
      return lead ? action(lead, value) : { error: "That lead has been deleted." };
    });
  }

  return {
    setLeadBuyer: createLeadAction((lead, isBuyer) => commitLeadFields(context, lead, { isBuyer })),

    setPrizeHandedOut: createLeadAction((lead, isPrizeHandedOut) =>
      commitLeadFields(context, lead, { isPrizeHandedOut }),
    ),

    setLeadNotes: createLeadAction((lead, notes) => {
      const error = validateNotes(notes);
      return error ? { error } : commitLeadFields(context, lead, { notes });
    }),

    /** Only a guest can grant consent, so there is no action for the opposite. */
    withdrawLeadConsent: createLeadAction((lead) =>
      commitLeadFields(context, lead, WITHOUT_MARKETING_CONSENT),
    ),

    updateLeadContact: createLeadAction((lead, form) => {
      const { values, fieldErrors } = parseContactForm(form);
      if (fieldErrors) {
        return { fieldErrors };
      }
      const existingLead = findLeadByEmail(getState().leadPages, values.email);
      if (existingLead && values.email !== lead.email) {
        return { fieldErrors: { email: `Ticket #${existingLead.ticket} already has this email.` } };
      }
      return commitLeadFields(context, lead, values);
    }),

    deleteLead: createLeadAction(async (lead) => {
      // The stored `nextTicket` may be behind, with this lead the only record of its ticket.
      // Writing the event before the page keeps that ticket from being issued again.
      await commitCurrentEvent({ exportConfirmedAt: null });
      await commit({ leadPage: buildPageWithoutLead(getState().leadPages, lead) });
      await actions.backUpLeads();
    }),
  };
}
