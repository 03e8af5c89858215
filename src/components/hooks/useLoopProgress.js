import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

/**
 * Returns a shared value that runs from 0 to 1 every `periodMs` on the UI thread. It also runs
 * under Reduce Motion, so a caller with a decorative animation sets `isEnabled` to false then.
 */
export function useLoopProgress(periodMs, isEnabled = true) {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const reduceMotion = ReduceMotion.Never;
    const period = withTiming(1, { duration: periodMs, easing: Easing.linear, reduceMotion });
    progress.set(0);
    progress.set(withRepeat(period, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(progress);
  }, [isEnabled, periodMs, progress]);

  return progress;
}
