import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useWheelSpin } from "../../../components/molecules/PrizeWheel/useWheelSpin";
import { pickSlot } from "../../../domain/wheel";
import { useServices } from "../../shared/AppProvider";
import { useSuccessFeedback } from "../../shared/useSuccessFeedback";

/** Spins a wheel of `slots` with the same chances as a guest's spin, and stores nothing. */
export function useTestSpin(slots) {
  const navigation = useNavigation();
  const { crypto } = useServices();
  const { rotation, spinStatus, spinToSlot } = useWheelSpin();
  const [spin, setSpin] = useState(null);

  // After `slots` changes, the slice under the pointer may no longer be the picked one.
  const resultLabel = spinStatus === "stopped" && spin?.slots === slots ? spin.label : null;
  useSuccessFeedback(resultLabel && `Test spin landed on ${resultLabel}`);

  // Prevents the haptic and the announcement from playing over another screen.
  useEffect(() => navigation.addListener("blur", () => setSpin(null)), [navigation]);

  function startTestSpin() {
    const slot = pickSlot(slots, crypto.getRandomUint32);
    setSpin({ slots, label: slot.label });
    spinToSlot(slots.indexOf(slot), slots.length);
  }

  return { rotation, isSpinning: spinStatus === "spinning", resultLabel, startTestSpin };
}
