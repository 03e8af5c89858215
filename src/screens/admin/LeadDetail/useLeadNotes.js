import { useState } from "react";
import { validateNotes } from "../../../domain/lead";
import { playErrorHaptic } from "../../../services/haptics";
import { useActions } from "../../shared/AppProvider";

/**
 * Holds the text of the Notes field and writes it on every change, so that nothing is pending when
 * the screen closes. An edit that exceeds the length limit is rejected whole.
 */
export function useLeadNotes(lead) {
  const { setLeadNotes } = useActions();
  const [text, setText] = useState(lead.notes);
  const [lengthError, setLengthError] = useState(null);
  const [saveError, setSaveError] = useState(null);

  async function changeText(nextText) {
    const validationError = validateNotes(nextText);
    setLengthError(validationError);
    if (validationError) {
      playErrorHaptic();
      return;
    }
    setText(nextText);
    const result = await setLeadNotes(lead.ticket, nextText);
    setSaveError(result.error ?? null);
  }

  return {
    text,
    lengthError,
    saveError,
    // It follows the last completed write, so the status does not flicker on every keystroke.
    isSaved: saveError === null && lead.notes !== "",
    changeText,
    retrySave: () => changeText(text),
  };
}
