import { useEffect } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useBackButton } from "../../hooks/useBackButton";
import { useSafeAreaPadding } from "../../hooks/useSafeAreaPadding";
import { useStyles } from "./styles";

// Keeps the button under a focused field above the keyboard too.
const KEYBOARD_OFFSET = 96;

/**
 * A centered card over a scrim, for the `dialog` prop of a screen. It is not a `Modal`, which
 * would hide touches from the idle timer and ignore rotation on iOS.
 */
export default function Overlay({ label, onDismiss, onScrimPress, style, children }) {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const safeAreaPadding = useSafeAreaPadding(spacing.lg);
  useBackButton(onDismiss);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.scrim]}
      onAccessibilityEscape={onDismiss}
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.scrollContent, safeAreaPadding]}
      >
        {onScrimPress && (
          <Pressable
            aria-hidden
            testID="scrim"
            onPress={onScrimPress}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          role="dialog"
          aria-label={label}
          style={[styles.card, isShort && styles.wideCard, style]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
