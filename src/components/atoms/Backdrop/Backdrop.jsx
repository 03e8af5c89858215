import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Defs, G, Path, RadialGradient, Stop, Svg } from "react-native-svg";
import { buildSectorPath } from "../../../domain/wheelGeometry";
import { useColors } from "../../../theme/ThemeProvider";
import { backdropOpacity } from "../../../theme/tokens";

const RAY_COUNT = 14;

const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) =>
  buildSectorPath({
    radius: 150,
    centerDegrees: ((index + 0.25) * 360) / RAY_COUNT,
    spanDegrees: 180 / RAY_COUNT,
  }),
).join("");

/**
 * Fills its parent with the kiosk's gradient and rays. `centerX` and `centerY` are percentages of
 * the square that covers the parent.
 */
function Backdrop({ centerX = 50, centerY = 50 }) {
  const colors = useColors();
  const gradientId = useId();
  const stopColor = colors.kioskGradientCenter;

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.kioskBackground }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={stopColor} stopOpacity={backdropOpacity.gradient} />
            <Stop offset="1" stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <G transform={`translate(${centerX} ${centerY})`}>
          <Circle r={56} fill={`url(#${gradientId})`} />
          <Path d={RAYS_PATH} fill={colors.white} fillOpacity={backdropOpacity.rays} />
        </G>
      </Svg>
    </View>
  );
}

export default memo(Backdrop);
