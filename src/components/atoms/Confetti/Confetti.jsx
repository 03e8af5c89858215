import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { sliceColors } from "../../../theme/tokens";
import { styles } from "./styles";

const DURATION_MS = 3600;

const PIECES = Array.from({ length: 36 }, (_, index) => ({
  style: {
    left: `${Math.random() * 100}%`,
    height: 7 + Math.random() * 8,
    backgroundColor: sliceColors[index % sliceColors.length].fill,
  },
  startY: -20 - Math.random() * 160,
  fallFraction: 0.45 + Math.random() * 0.65,
  driftX: (Math.random() - 0.5) * 120,
  rotationDegrees: (Math.random() - 0.5) * 1400,
}));

function ConfettiPiece({ piece, progress, fallDistance }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [
      { translateX: progress.get() * piece.driftX },
      {
        translateY: interpolate(
          progress.get(),
          [0, 1],
          [piece.startY, fallDistance * piece.fallFraction],
        ),
      },
      { rotate: `${progress.get() * piece.rotationDegrees}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, piece.style, animatedStyle]} />;
}

/** Falls once over its parent, on mount. It renders nothing under Reduce Motion. */
export default function Confetti({ fallDistance }) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} fallDistance={fallDistance} />
      ))}
    </View>
  );
}
