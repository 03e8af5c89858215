import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `onChange(isForeground)` on every app state change. iOS "inactive" counts as false. */
export function useForegroundChange(onChange) {
  const handleChange = useEffectEvent((appState) => onChange(appState === "active"));

  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleChange);
    return () => subscription.remove();
  }, []);
}
