import { createContext, useContext, useEffect, useState } from "react";
import { View } from "react-native";
import { styles } from "./styles";

/** A second tap within this time is treated as accidental. */
export const DOUBLE_TAP_MS = 400;

const GuardContext = createContext(null);

/**
 * Briefly covers the point of a press. The press may put another control there, such as the
 * consent checkbox under Attract, and the second tap of a double tap must not reach it.
 */
export default function DoubleTapGuard({ children }) {
  const [point, setPoint] = useState(null);

  useEffect(() => {
    if (point === null) {
      return undefined;
    }
    const timer = setTimeout(() => setPoint(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [point]);

  return (
    <GuardContext value={setPoint}>
      {children}
      {point && (
        <View style={styles.layer}>
          <View collapsable={false} style={[styles.touchBlocker, point]} />
        </View>
      )}
    </GuardContext>
  );
}

/** Returns `blockTouchesAt({ left, top })`, in window coordinates. */
export function useDoubleTapGuard() {
  return useContext(GuardContext);
}
