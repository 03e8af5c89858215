import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayoutStyles } from "./styles";

const HOLD_DURATION_MS = 3000;
// A finger drifts further than the default 10 points over three seconds.
const MAX_DRIFT = 50;
const TARGET_WIDTH = 110;
const TARGET_HEIGHT = 64;

export default function HiddenCorner({ onHold }) {
  const styles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  const gesture = Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_DRIFT)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onStart(onHold)
    .withTestId("hidden-corner");

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Vendor access"
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={onHold}
        onAccessibilityTap={onHold}
        style={[
          styles.hiddenCorner,
          { width: insets.left + TARGET_WIDTH, height: insets.top + TARGET_HEIGHT },
        ]}
      />
    </GestureDetector>
  );
}
