import { MAX_HANDLE_COUNT, parseHandleForm } from "../domain/paymentHandles.js";
import { assignPositions, removeRecord, upsertRecord } from "../domain/records.js";

export function createPaymentHandleActions({ services, getState, createQueuedAction, commit }) {
  return {
    /** Updates the handle `form.id`, or adds a handle if `form` has no id. */
    savePaymentHandle: createQueuedAction(async (form) => {
      const { values, fieldErrors } = parseHandleForm(form);
      if (fieldErrors) {
        return { fieldErrors };
      }
      const handle = { id: form.id ?? services.crypto.createId(), ...values };
      const handles = upsertRecord(getState().paymentHandles, handle);
      if (handles.length > MAX_HANDLE_COUNT) {
        return { error: `You can show up to ${MAX_HANDLE_COUNT} handles. Delete one first.` };
      }
      await commit({ paymentHandles: assignPositions(handles) });
    }),

    deletePaymentHandle: createQueuedAction((handleId) => {
      const handles = removeRecord(getState().paymentHandles, handleId);
      return commit({ paymentHandles: assignPositions(handles) });
    }),
  };
}
