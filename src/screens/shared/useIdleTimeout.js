import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useActivity } from "../../components/atoms/ActivityTracker/ActivityTracker";

/**
 * Calls `onIdle` after `timeoutMs` without a touch or a keystroke. The platforms treat timers in
 * the background differently, so on return to the foreground the timer restarts: from zero, or
 * with `countsBackgroundTime` from the last input.
 */
export function useIdleTimeout({
  timeoutMs,
  isEnabled = true,
  countsBackgroundTime = false,
  onIdle,
}) {
  const { subscribeToActivity } = useActivity();
  const handleIdle = useEffectEvent(() => onIdle());

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let timer;
    let deadlineMs;

    function startTimer(delayMs) {
      clearTimeout(timer);
      deadlineMs = Date.now() + delayMs;
      timer = setTimeout(handleIdle, delayMs);
    }

    startTimer(timeoutMs);
    const unsubscribeFromActivity = subscribeToActivity(() => startTimer(timeoutMs));
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        startTimer(countsBackgroundTime ? Math.max(deadlineMs - Date.now(), 0) : timeoutMs);
      } else if (!countsBackgroundTime) {
        // iOS runs timers while inactive, where the dim layout would darken the whole system.
        clearTimeout(timer);
      }
    });

    return () => {
      clearTimeout(timer);
      unsubscribeFromActivity();
      appStateSubscription.remove();
    };
  }, [countsBackgroundTime, isEnabled, subscribeToActivity, timeoutMs]);
}
