import { Pressable } from "react-native";
import { useActivity } from "../ActivityTracker/ActivityTracker";
import { useDoubleTapGuard } from "../DoubleTapGuard/DoubleTapGuard";
import { styles } from "./styles";

/**
 * A `Pressable` with the app's pressed and disabled states. `label` is its accessible name. Unless
 * it `isRepeatable`, as a PIN key is, the second tap of a double tap is dropped.
 */
export default function PressableView({
  label,
  isDisabled = false,
  isRepeatable = false,
  onPress,
  style,
  ...props
}) {
  const { reportActivity } = useActivity();
  const blockTouchesAt = useDoubleTapGuard();

  // A screen reader or a keyboard presses without a touch, and so without coordinates.
  function handlePress(event) {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!isRepeatable && pageX !== undefined) {
      blockTouchesAt({ left: pageX, top: pageY });
    }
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
