import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";
import { useColors } from "../../../theme/ThemeProvider";
import { useLoopProgress } from "../../hooks/useLoopProgress";
import { buildBulbsPath, RIM_RADIUS } from "./geometry";
import WheelLayer from "./WheelLayer";

const BLINK_PERIOD_MS = 1600;

/** Lights the even bulbs (`parity` 0) or the odd bulbs (1), in opposite phases of `progress`. */
function LitBulbs({ parity, progress }) {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: (1 + Math.cos((progress.get() * 2 + parity) * Math.PI)) / 2,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <WheelLayer>
        <Path d={buildBulbsPath(4.6, parity)} fill={colors.kioskAccent} fillOpacity={0.35} />
        <Path d={buildBulbsPath(2.4, parity)} fill={colors.bulb} />
      </WheelLayer>
    </Animated.View>
  );
}

export default function WheelRim({ isBlinking }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const progress = useLoopProgress(BLINK_PERIOD_MS, isBlinking && !isMotionReduced);
  return (
    <>
      <WheelLayer>
        <Circle
          r={RIM_RADIUS}
          fill={colors.wheelRim}
          stroke={colors.wheelOutline}
          strokeWidth={1.3}
        />
        <Path d={buildBulbsPath(2.1)} fill={colors.kioskAccent} />
      </WheelLayer>
      <LitBulbs parity={0} progress={progress} />
      <LitBulbs parity={1} progress={progress} />
    </>
  );
}
