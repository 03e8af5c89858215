import { View } from "react-native";
import { KeyboardAwareScrollView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Backdrop from "../../../components/atoms/Backdrop/Backdrop";
import Headline from "../../../components/molecules/Headline/Headline";
import PrizeWheel from "../../../components/molecules/PrizeWheel/PrizeWheel";
import { spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useLayoutStyles } from "./styles";

// The space between the focused field and the keyboard: at least the row of domain chips, and
// where the window allows, everything down to the submit button.
const MIN_KEYBOARD_OFFSET = 76;
const MAX_KEYBOARD_OFFSET = 330;
const LABELLED_FIELD_HEIGHT = 90;

export default function LandscapeLayout({
  topBar,
  headline,
  grandPrize,
  wheelSlots,
  scrollRef,
  children,
}) {
  const styles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  const { width, height, isTablet, guestScale } = useWindowLayout();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const spaceBelowField = height - insets.top - LABELLED_FIELD_HEIGHT - keyboardHeight;
  const padding = isTablet ? 48 : spacing.lg;
  const formPadding = {
    paddingTop: insets.top + spacing.md,
    paddingRight: insets.right + padding,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <View style={styles.columns}>
      <Backdrop centerX={26} centerY={62} />
      <View
        style={[
          styles.headlineColumn,
          {
            width: isTablet ? "44%" : "36%",
            paddingLeft: insets.left + padding,
            paddingTop: insets.top + padding / 3,
          },
        ]}
      >
        {topBar}
        <Headline
          headline={headline}
          grandPrize={grandPrize}
          size={(isTablet ? 50 : 32) * guestScale}
        />
        <View style={styles.headlineWheel}>
          <PrizeWheel size={width * (isTablet ? 0.45 : 0.3)} slots={wheelSlots} />
        </View>
      </View>
      <View style={styles.formColumn}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={Math.max(
            Math.min(spaceBelowField, MAX_KEYBOARD_OFFSET),
            MIN_KEYBOARD_OFFSET,
          )}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.centeredContent, formPadding]}
        >
          <View style={[styles.card, isTablet && styles.tabletCard]}>{children}</View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}
