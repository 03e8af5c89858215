import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";
import { getSliceColors } from "../../../theme/getSliceColors";
import { useColors } from "../../../theme/ThemeProvider";
import { buildSlicePaths, DECORATIVE_SLOT_COUNT } from "./geometry";
import SliceLabel from "./SliceLabel";
import WheelLayer from "./WheelLayer";
import WheelRim from "./WheelRim";

const DECORATIVE_ROTATION_DEGREES = 12;

const POINTER_PATH = "M0 -81L-8.4 -97A9.5 9.5 0 1 1 8.4 -97Z";
const HUB_STAR_PATH = "M0 -9Q1.6 -1.6 9 0Q1.6 1.6 0 9Q-1.6 1.6 -9 0Q-1.6 -1.6 0 -9Z";

/**
 * `rotation` is a shared value in degrees. Without `slots`, the wheel is a decoration with no
 * labels.
 */
function PrizeWheel({ size, slots, rotation, isBlinking = false }) {
  const colors = useColors();
  const slotCount = slots?.length ?? DECORATIVE_SLOT_COUNT;
  const outline = { stroke: colors.kioskBackground, strokeLinejoin: "round" };
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation ? rotation.get() : DECORATIVE_ROTATION_DEGREES}deg` }],
  }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <WheelRim isBlinking={isBlinking} />
      <Animated.View testID={slots && "wheel-face"} style={[StyleSheet.absoluteFill, faceStyle]}>
        <WheelLayer>
          {buildSlicePaths(slotCount).map((path, index) => (
            <Path
              key={path}
              d={path}
              fill={getSliceColors(index, slotCount).fill}
              strokeWidth={0.8}
              {...outline}
            />
          ))}
        </WheelLayer>
        {slots?.map(({ id, label }, index) => (
          <SliceLabel
            key={id}
            label={label}
            slotIndex={index}
            slotCount={slotCount}
            wheelSize={size}
          />
        ))}
      </Animated.View>
      <WheelLayer>
        <Circle r={14} fill={colors.white} strokeWidth={3} {...outline} />
        <Path d={HUB_STAR_PATH} fill={colors.kioskGradientCenter} />
        <Path d={POINTER_PATH} fill={colors.white} strokeWidth={1.5} {...outline} />
        <Circle cy={-101.5} r={3.2} fill={colors.kioskGradientCenter} />
      </WheelLayer>
    </View>
  );
}

export default memo(PrizeWheel);
