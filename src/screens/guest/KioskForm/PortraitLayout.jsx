import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Backdrop from "../../../components/atoms/Backdrop/Backdrop";
import Headline from "../../../components/molecules/Headline/Headline";
import PrizeWheel from "../../../components/molecules/PrizeWheel/PrizeWheel";
import { spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useLayoutStyles } from "./styles";

/** The form is a sheet under the headline, which gives up its space to the keyboard. */
export default function PortraitLayout({
  topBar,
  headline,
  grandPrize,
  wheelSlots,
  scrollRef,
  children,
}) {
  const styles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  const { width, isTablet, isTall, guestScale } = useWindowLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const paddingHorizontal = isTablet ? 48 : 20;
  const wheelSize = width * (isTall ? 0.64 : 0.42);
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const sheetStyle = isTablet
    ? [
        styles.card,
        styles.tabletCard,
        { marginHorizontal: paddingHorizontal, marginBottom: bottomInset + spacing.xxl },
      ]
    : [styles.sheet, { paddingBottom: bottomInset }];

  return (
    <View style={styles.fill}>
      <Backdrop centerX={68} centerY={26} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={{ paddingHorizontal, paddingTop: insets.top + (isTablet ? spacing.lg : 0) }}>
          {topBar}
        </View>
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <View
            style={[styles.hero, isKeyboardVisible && styles.collapsedHero, { paddingHorizontal }]}
          >
            <View
              style={[
                styles.heroWheel,
                { right: -wheelSize * (isTablet ? 0.16 : 0.3), minHeight: wheelSize },
              ]}
            >
              <PrizeWheel size={wheelSize} slots={isTablet ? wheelSlots : undefined} />
            </View>
            <View style={{ marginRight: wheelSize * (isTablet ? 0.74 : 0.6) }}>
              <Headline
                headline={headline}
                grandPrize={grandPrize}
                size={(isTall ? 36 : 28) * guestScale}
              />
            </View>
          </View>
          <View style={sheetStyle}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
