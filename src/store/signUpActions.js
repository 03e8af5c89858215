import { buildConsentFields, getLeadConsent } from "../domain/consent.js";
import { getCurrentTimestamp } from "../domain/dates.js";
import { countSignUp } from "../domain/event.js";
import { MAX_LEAD_COUNT, parseContactForm } from "../domain/lead.js";
import { findLeadByEmail } from "../domain/leadPages.js";
import { upsertRecord } from "../domain/records.js";
import { pickSlot } from "../domain/wheel.js";
import { buildPageWithLead, commitLeadFields, ensureLeadPage } from "./leadWrites.js";
import { selectAvailableSlots, selectCurrentEvent, selectLeadCounts } from "./selectors.js";

const SIGN_UPS_PER_BACKUP = 25;
// Long enough for the ticket to render before the backup starts.
export const BACKUP_DELAY_MS = 1000;

export function createSignUpActions(context) {
  const { actions, services, getState, setState, createQueuedAction, commit } = context;

  function buildCurrentConsentFields(consent) {
    const { businessName } = getState().branding;
    return buildConsentFields({ consent, businessName, timestamp: getCurrentTimestamp() });
  }

  async function updateExistingLead(lead, consent) {
    // The guest is about to see this ticket, even if nothing below needs a write.
    await context.ensureLeadsStored();
    const isConsentChanged = consent !== "none" && consent !== getLeadConsent(lead);
    const isBuyer = lead.isBuyer || getState().isNextGuestBuyer;
    if (isConsentChanged || isBuyer !== lead.isBuyer) {
      const consentFields = isConsentChanged ? buildCurrentConsentFields(consent) : {};
      await commitLeadFields(context, lead, { ...consentFields, isBuyer });
    }
    actions.clearDraft();
    return { isDuplicate: true, ticket: lead.ticket, isConsentChanged };
  }

  async function addLead({ email, name, consent, reward }) {
    await context.withdrawExportConfirmation();
    const state = getState();
    const event = selectCurrentEvent(state);
    const slots = selectAvailableSlots(state);
    const prizeSlot = reward === "spin" ? pickSlot(slots, services.crypto.getRandomUint32) : null;
    const timestamp = getCurrentTimestamp();
    const lead = {
      id: services.crypto.createId(),
      eventId: event.id,
      email,
      name,
      ticket: event.nextTicket,
      isBuyer: state.isNextGuestBuyer,
      ...buildCurrentConsentFields(consent),
      reward,
      prizeWon: prizeSlot?.label ?? null,
      prizeSlotId: prizeSlot?.id ?? null,
      isPrizeHandedOut: false,
      notes: "",
      createdAt: timestamp,
      updatedAt: timestamp,
    };

    await ensureLeadPage(context, lead);
    await commit({
      leadPage: buildPageWithLead(state.leadPages, lead),
      events: upsertRecord(state.events, countSignUp(event, lead)),
      draft: [],
    });
    if (lead.ticket % SIGN_UPS_PER_BACKUP === 0) {
      setTimeout(actions.backUpLeads, BACKUP_DELAY_MS);
    }
    return { isDuplicate: false, ticket: lead.ticket, prizeSlotId: lead.prizeSlotId, slots };
  }

  return {
    /**
     * `consent` is "updates", "raffleOnly" or "none"; `reward` is "spin" or "drawing". The result
     * for a new lead holds the `slots` that its prize was picked from, which still include a prize
     * whose last unit it took.
     */
    signUp: createQueuedAction(async ({ email, name, consent, reward }) => {
      const { values, fieldErrors } = parseContactForm({ email, name });
      if (fieldErrors) {
        return { fieldErrors };
      }
      if (selectCurrentEvent(getState())?.status !== "open") {
        return { error: "Sign-ups for this event have closed." };
      }
      const existingLead = findLeadByEmail(getState().leadPages, values.email);
      if (!existingLead && selectLeadCounts(getState()).leadCount >= MAX_LEAD_COUNT) {
        return { error: "This event's list is full. Please tell the vendor." };
      }
      // It stays set if a write below rejects.
      setState({ isSignUpIncomplete: true });
      const result = existingLead
        ? await updateExistingLead(existingLead, consent)
        : await addLead({ ...values, consent, reward });
      setState({ isNextGuestBuyer: false, isSignUpIncomplete: false });
      return result;
    }),
  };
}
