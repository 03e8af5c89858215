import { Pressable } from "react-native";
import { useActivity } from "../ActivityTracker/ActivityTracker";
import { styles } from "./styles";

/** A `Pressable` with the app's pressed and disabled states. `label` is its accessible name. */
export default function PressableView({ label, isDisabled = false, onPress, style, ...props }) {
  const { reportActivity } = useActivity();

  function handlePress() {
    // A screen reader or a keyboard presses without a touch.
    reportActivity();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}
