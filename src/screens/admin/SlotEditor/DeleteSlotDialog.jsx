import Dialog from "../../../components/molecules/Dialog/Dialog";
import { removeRecord } from "../../../domain/records";
import { validateWheel } from "../../../domain/wheel";
import ActionDialog from "../../shared/ActionDialog";
import { useActions, useStoreState } from "../../shared/AppProvider";

/** Asks before it deletes `slot`, or names the rule that the remaining slots would break. */
export default function DeleteSlotDialog({ slot, onDeleted, onDismiss }) {
  const { deleteWheelSlot } = useActions();
  const wheelSlots = useStoreState((state) => state.wheelSlots);
  const ruleMessage = validateWheel(removeRecord(wheelSlots, slot.id));

  if (ruleMessage) {
    return (
      <Dialog
        icon="aperture-outline"
        title="This slot has to stay"
        message={`${ruleMessage} You can rename this one instead.`}
        dismissLabel="Got it"
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ActionDialog
      icon="trash-outline"
      tone="error"
      title="Delete this slot?"
      message={`“${slot.label}” leaves the wheel. Guests who already won it keep their prize.`}
      confirmLabel="Delete"
      action={() => deleteWheelSlot(slot.id)}
      onSuccess={onDeleted}
      onDismiss={onDismiss}
    />
  );
}
