import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Confetti from "../../../components/atoms/Confetti/Confetti";
import KioskPanel from "../../../components/molecules/KioskPanel/KioskPanel";
import FittedWheel from "../../../components/molecules/PrizeWheel/FittedWheel";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import GuestTheme from "../../shared/GuestTheme";
import { useStyles } from "./styles";

// At a larger scale, the result of a 24 character label would cover the pointer.
const MAX_RESULT_SCALE = 1.4;

function getPanelHeight({ isShort, isTablet, isTall }) {
  if (isShort) return 208;
  if (isTablet) return 440;
  return isTall ? 256 : 232;
}

/** The wheel as guests see it, with the `resultLabel` of a test spin over it. */
export default function WheelPreview({ slots, rotation, resultLabel }) {
  const styles = useStyles();
  const height = getPanelHeight(useWindowLayout());
  const resultTextProps = {
    color: "onKioskAccent",
    align: "center",
    maxFontSizeMultiplier: MAX_RESULT_SCALE,
  };

  return (
    <GuestTheme>
      <KioskPanel testID="wheel-preview" style={[styles.preview, { height }]}>
        <FittedWheel slots={slots} rotation={rotation} />
        {resultLabel && (
          <>
            <Confetti fallDistance={height} />
            <View accessible aria-label={`Test spin result: ${resultLabel}`} style={styles.result}>
              <AppText variant="heading" {...resultTextProps}>
                {resultLabel}
              </AppText>
              <AppText variant="caption" {...resultTextProps}>
                Just a test, so it doesn&apos;t count
              </AppText>
            </View>
          </>
        )}
      </KioskPanel>
    </GuestTheme>
  );
}
