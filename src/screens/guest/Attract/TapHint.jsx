import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import Icon from "../../../components/atoms/Icon/Icon";
import { useLoopProgress } from "../../../components/hooks/useLoopProgress";
import { useStyles } from "./styles";

const PULSE_PERIOD_MS = 1800;

export default function TapHint({ size }) {
  const styles = useStyles();
  const progress = useLoopProgress(PULSE_PERIOD_MS, !useReducedMotion());
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.get()),
    transform: [{ scale: 1.1 + progress.get() * 0.5 }],
  }));

  return (
    <View style={[styles.tapHint, { width: size, height: size, marginVertical: size / 5 }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.tapHint, pulseStyle]} />
      <View>
        <Icon name="hand-left" size={size / 2} color="onKioskAccent" />
      </View>
    </View>
  );
}
