import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { playErrorHaptic } from "../../../services/haptics";
import { useActions } from "../../shared/AppProvider";
import { useExclusiveTask } from "../../shared/useExclusiveTask";

/** Returns `moveSlot(slot, offset)`, which announces the new position or sets `moveError`. */
export function useSlotMove({ onFailure }) {
  const { moveWheelSlot } = useActions();
  const { runTask } = useExclusiveTask();
  const [moveError, setMoveError] = useState(null);

  async function storeMove(slot, offset) {
    const { ok, error = null } = await moveWheelSlot(slot.id, offset);
    setMoveError(error);
    if (ok) {
      const rowNumber = slot.position + offset + 1;
      AccessibilityInfo.announceForAccessibility(`${slot.label} moved to position ${rowNumber}`);
    } else {
      playErrorHaptic();
      onFailure();
    }
  }

  return { moveError, moveSlot: (slot, offset) => runTask(() => storeMove(slot, offset)) };
}
