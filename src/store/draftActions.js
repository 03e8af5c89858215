import { getCurrentTimestamp } from "../domain/dates.js";
import { isDraftExpired, upsertDraftEntry } from "../domain/draft.js";

export function createDraftActions({ getState, setState, commitInMemoryFirst }) {
  function clearDraft() {
    setState({ isSignUpIncomplete: false });
    return commitInMemoryFirst("draft", []);
  }

  return {
    clearDraft,

    /** `field` is "email", "name" or "consent". */
    updateDraft(field, value) {
      const entry = { field, value, updatedAt: getCurrentTimestamp() };
      return commitInMemoryFirst("draft", upsertDraftEntry(getState().draft, entry));
    },

    /** Covers the periods in which the idle timer does not run: closed, background and admin. */
    clearExpiredDraft() {
      if (isDraftExpired(getState().draft, Date.now())) {
        clearDraft();
      }
    },
  };
}
