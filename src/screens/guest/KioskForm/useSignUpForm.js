import { useRef, useState } from "react";
import { DOUBLE_TAP_MS } from "../../../components/atoms/DoubleTapGuard/DoubleTapGuard";
import { getDraftValues } from "../../../domain/draft";
import { parseEmail } from "../../../domain/email";
import { suggestEmailCorrection } from "../../../domain/emailSuggestions";
import { playErrorHaptic } from "../../../services/haptics";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useExclusiveTask } from "../../shared/useExclusiveTask";

const SAVE_FAILED_MESSAGE = "We couldn't save that. Try again, or tell the vendor.";

const CONSENT_CHANGE_MESSAGES = {
  updates: "You'll now get updates too.",
  raffleOnly: "You're now raffle only, with no updates.",
};

function buildErrorNotice({ fieldErrors, error, isWriteFailure }) {
  if (fieldErrors?.email) {
    return { type: "error", field: "email", message: fieldErrors.email };
  }
  if (fieldErrors?.name) {
    return {
      type: "error",
      field: "name",
      message: "That name is too long.",
      detail: fieldErrors.name,
    };
  }
  return { type: "error", message: isWriteFailure ? SAVE_FAILED_MESSAGE : error };
}

/**
 * The state of the guest's form. `notice` is null, or has a `type` of "error", "duplicate" or
 * "suggestion". `resetCount` increases whenever the form is handed to the next guest.
 */
export function useSignUpForm({ onTicketIssued }) {
  const { clearDraft, signUp, updateDraft } = useActions();
  const values = useStoreState((state) => getDraftValues(state.draft));
  const { runTask } = useExclusiveTask();
  const lastSubmitMsRef = useRef(0);
  const [notice, setNotice] = useState(null);
  const [resetCount, setResetCount] = useState(0);
  const [emailWithSuggestion, setEmailWithSuggestion] = useState(null);

  function resetForm(nextNotice) {
    setNotice(nextNotice);
    setEmailWithSuggestion(null);
    setResetCount((count) => count + 1);
  }

  async function submitValues(reward) {
    const { email } = parseEmail(values.email);
    const suggestedEmail = email && email !== emailWithSuggestion && suggestEmailCorrection(email);
    if (suggestedEmail) {
      setEmailWithSuggestion(email);
      setNotice({
        type: "suggestion",
        message: `Did you mean @${suggestedEmail.split("@")[1]}?`,
        detail: "Or submit again to keep yours.",
        suggestedEmail,
      });
      return;
    }

    const result = await signUp({ ...values, reward });
    if (!result.ok) {
      playErrorHaptic();
      setNotice(buildErrorNotice(result));
    } else if (result.isDuplicate) {
      resetForm({
        type: "duplicate",
        message: `Already entered, ticket #${result.ticket}`,
        detail: result.isConsentChanged ? CONSENT_CHANGE_MESSAGES[values.consent] : null,
      });
    } else {
      resetForm(null);
      onTicketIssued(result);
    }
  }

  return {
    values,
    notice,
    resetCount,
    isEmpty: values.email === "" && values.name === "" && values.consent === "none",

    setValue(field, value) {
      lastSubmitMsRef.current = 0;
      updateDraft(field, value);
      if (field === "email" || field === notice?.field || notice?.type === "duplicate") {
        setNotice(null);
      }
    },

    clear() {
      clearDraft();
      resetForm(null);
    },

    /** Ignores a double tap, which would dismiss a suggestion or a duplicate's ticket unread. */
    submit(reward) {
      if (Math.abs(Date.now() - lastSubmitMsRef.current) >= DOUBLE_TAP_MS) {
        lastSubmitMsRef.current = Date.now();
        runTask(() => submitValues(reward));
      }
    },
  };
}
