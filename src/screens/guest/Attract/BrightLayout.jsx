import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import Backdrop from "../../../components/atoms/Backdrop/Backdrop";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import { useLoopProgress } from "../../../components/hooks/useLoopProgress";
import { useSafeAreaPadding } from "../../../components/hooks/useSafeAreaPadding";
import BrandMark from "../../../components/molecules/BrandMark/BrandMark";
import GrandPrize from "../../../components/molecules/GrandPrize/GrandPrize";
import FittedWheel from "../../../components/molecules/PrizeWheel/FittedWheel";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useKioskContent } from "../useKioskContent";
import { useStyles } from "./styles";
import TapHint from "./TapHint";

const TURN_PERIOD_MS = 40_000;

export default function BrightLayout() {
  const styles = useStyles();
  const { isLandscape, isTall, guestScale } = useWindowLayout();
  const safeAreaPadding = useSafeAreaPadding(isLandscape ? 12 : 0);
  const { businessName, logoUri, headline, grandPrize, wheelSlots } = useKioskContent();
  const progress = useLoopProgress(TURN_PERIOD_MS);
  const rotation = useDerivedValue(() => progress.get() * 360);

  const align = isLandscape ? "left" : "center";
  const textSpacing = { gap: 10 * guestScale, padding: 20 * guestScale };
  const wheel = <FittedWheel slots={wheelSlots} rotation={rotation} isBlinking />;
  const brandMark = (
    <BrandMark businessName={businessName} logoUri={logoUri} size={19 * guestScale} align={align} />
  );
  const offer = (
    <>
      <DisplayText size={19 * guestScale} weight="bold" align={align}>
        {headline}
      </DisplayText>
      <GrandPrize prize={grandPrize} size={14 * guestScale} />
    </>
  );

  if (isLandscape) {
    const titleSize = 76 * guestScale;
    return (
      <View style={[styles.row, safeAreaPadding]}>
        <Backdrop centerX={70} />
        <View style={[styles.sideTexts, { gap: textSpacing.gap }]}>
          {brandMark}
          {/* The width wraps the title after its first word. */}
          <DisplayText size={titleSize} style={{ width: titleSize * 3.4 }}>
            {"Tap to\u00a0win"}
          </DisplayText>
          {offer}
        </View>
        {wheel}
      </View>
    );
  }

  return (
    <View style={[styles.column, safeAreaPadding]}>
      <Backdrop />
      <View style={[styles.centeredTexts, textSpacing, styles.aboveWheel]}>
        {brandMark}
        <DisplayText size={62 * guestScale}>Tap to win</DisplayText>
      </View>
      {wheel}
      <View style={[styles.centeredTexts, textSpacing, styles.belowWheel]}>
        {isTall && <TapHint size={52 * guestScale} />}
        {offer}
      </View>
    </View>
  );
}
