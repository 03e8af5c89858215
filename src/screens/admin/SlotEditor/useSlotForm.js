import { useState } from "react";
import { previewSlotForm, summarizeSlots } from "../../../domain/wheel";
import { selectPrizeWinCounts } from "../../../store/selectors";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useForm } from "../../shared/useForm";

const NEW_SLOT = { id: "unsaved", label: "", weight: 3, quantity: null };

/**
 * Returns the form for `slotId`, which is undefined for a new slot. `previewSlots` summarizes the
 * wheel with the unsaved values applied, and `previewSlot` is the edited one among them.
 */
export function useSlotForm(slotId) {
  const { saveWheelSlot } = useActions();
  const prizeWinCounts = useStoreState(selectPrizeWinCounts);
  const wheelSlots = useStoreState((state) => state.wheelSlots);
  // A snapshot, because a save or a delete changes the store before the screen unmounts.
  const [savedSlots] = useState(wheelSlots);
  const savedSlot = savedSlots.find((slot) => slot.id === slotId);

  const { id, label, weight, quantity } = savedSlot ?? NEW_SLOT;
  const form = useForm({
    initialValues: { label, weight, quantity: String(quantity ?? "") },
    onSubmit: (values) => saveWheelSlot({ ...values, id: slotId }),
  });

  const editedSlots = previewSlotForm(savedSlots, { ...form.values, id });
  const previewSlots = summarizeSlots(editedSlots, prizeWinCounts);
  const previewSlot = previewSlots.find((slot) => slot.id === id);
  return { form, savedSlot, previewSlot, previewSlots };
}
