import { assignPositions, removeRecord, upsertRecord } from "../domain/records.js";
import { parseSlotForm, validateWheel } from "../domain/wheel.js";

export function createWheelActions({ services, getState, createQueuedAction, commit }) {
  function createProAction(action) {
    return createQueuedAction((...parameters) =>
      getState().settings.proUnlocked
        ? action(...parameters)
        : { error: "Upgrade to edit the wheel." },
    );
  }

  async function commitSlots(slots) {
    const error = validateWheel(slots);
    if (error) {
      return { error };
    }
    await commit({ wheelSlots: assignPositions(slots) });
  }

  return {
    /** Updates the slot `form.id`, or adds a slot if `form` has no id. */
    saveWheelSlot: createProAction((form) => {
      const { values, fieldErrors } = parseSlotForm(form);
      if (fieldErrors) {
        return { fieldErrors };
      }
      const slot = { id: form.id ?? services.crypto.createId(), ...values };
      return commitSlots(upsertRecord(getState().wheelSlots, slot));
    }),

    deleteWheelSlot: createProAction((slotId) =>
      commitSlots(removeRecord(getState().wheelSlots, slotId)),
    ),

    /** `offset` is -1 to move the slot up, or 1 to move it down. */
    moveWheelSlot: createProAction((slotId, offset) => {
      const { wheelSlots } = getState();
      const slot = wheelSlots.find(({ id }) => id === slotId);
      if (slot === undefined) {
        return { error: "That slot is no longer on the wheel." };
      }
      const slots = removeRecord(wheelSlots, slotId);
      slots.splice(Math.max(slot.position + offset, 0), 0, slot);
      return commitSlots(slots);
    }),
  };
}
