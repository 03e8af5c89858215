import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import { useLoopProgress } from "../../../components/hooks/useLoopProgress";
import WheelOutline from "../../../components/molecules/PrizeWheel/WheelOutline";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useActions } from "../../shared/AppProvider";
import { useForegroundChange } from "../../shared/useForegroundChange";
import { useStyles } from "./styles";

// The cycle counts per period are coprime, so the drift covers the whole window.
const DRIFT_PERIOD_MS = 600_000;
const HORIZONTAL_CYCLE_COUNT = 7;
const VERTICAL_CYCLE_COUNT = 4;
const TURN_COUNT = 5;

/** Lowers the brightness while mounted. Everything drifts, so that no pixel stays lit. */
export default function DimLayout() {
  const styles = useStyles();
  const { width, height } = useWindowLayout();
  const { dimBrightness, restoreBrightness } = useActions();
  const progress = useLoopProgress(DRIFT_PERIOD_MS);

  useEffect(() => {
    dimBrightness();
    return () => {
      restoreBrightness();
    };
  }, [dimBrightness, restoreBrightness]);

  // iOS brightness is system-wide, so other apps would stay dark.
  useForegroundChange(restoreBrightness);

  const wheelSize = Math.min(width, height) * 0.55;
  const amplitudeX = (width - wheelSize) / 2;
  const amplitudeY = (height - wheelSize * 1.5) / 2;
  const driftStyle = useAnimatedStyle(() => {
    const phase = progress.get() * 2 * Math.PI;
    return {
      transform: [
        { translateX: amplitudeX * Math.sin(phase * HORIZONTAL_CYCLE_COUNT) },
        { translateY: amplitudeY * Math.sin(phase * VERTICAL_CYCLE_COUNT) },
      ],
    };
  });
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * TURN_COUNT * 360}deg` }],
  }));

  return (
    <View testID="dim-layout" style={styles.dim}>
      <StatusBar hidden />
      <Animated.View style={[styles.centeredTexts, driftStyle]}>
        <Animated.View style={[{ width: wheelSize, height: wheelSize }, rotationStyle]}>
          <WheelOutline />
        </Animated.View>
        <DisplayText size={wheelSize / 8} weight="bold" color="onDim">
          Tap to win
        </DisplayText>
      </Animated.View>
    </View>
  );
}
