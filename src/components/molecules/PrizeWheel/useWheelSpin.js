import { useCallback, useEffect, useState } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { calculateStopDegrees } from "../../../domain/wheelGeometry";

const SPIN_DURATION_MS = 4000;

const SPIN_TIMING = {
  duration: SPIN_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** Returns a `rotation` for `PrizeWheel`, and a `spinStatus`: "idle", "spinning" or "stopped". */
export function useWheelSpin() {
  const rotation = useSharedValue(0);
  const [spinStatus, setSpinStatus] = useState("idle");

  const spinToSlot = useCallback(
    (slotIndex, slotCount) => {
      const degrees = calculateStopDegrees({ slotIndex, slotCount, startDegrees: rotation.get() });
      rotation.set(withTiming(degrees, SPIN_TIMING));
      setSpinStatus("spinning");
    },
    [rotation],
  );

  // A timer ends the spin, so that revealing the prize never depends on the animation.
  useEffect(() => {
    if (spinStatus !== "spinning") {
      return undefined;
    }
    const timer = setTimeout(() => setSpinStatus("stopped"), SPIN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [spinStatus]);

  return { rotation, spinStatus, spinToSlot };
}
