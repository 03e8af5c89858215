import { Text, View } from "react-native";
import { getSliceCenterDegrees } from "../../../domain/wheelGeometry";
import { layOutSliceLabel } from "../../../domain/wheelLabels";
import { getSliceColors } from "../../../theme/getSliceColors";
import { FACE_RADIUS, VIEW_SIZE } from "./geometry";
import { styles } from "./styles";

/** Native text, unlike SVG text, wraps, truncates and falls back to other scripts' fonts. */
export default function SliceLabel({ label, slotIndex, slotCount, wheelSize }) {
  const faceRadius = (wheelSize * FACE_RADIUS) / VIEW_SIZE;
  const { centerRadius, width, height, fontSize, lineHeight, maxLineCount } = layOutSliceLabel({
    label,
    slotCount,
    faceRadius,
  });
  const frame = {
    width,
    height,
    left: (wheelSize - width) / 2,
    top: (wheelSize - height) / 2,
    transform: [
      { rotate: `${getSliceCenterDegrees(slotIndex, slotCount) - 90}deg` },
      { translateX: centerRadius },
    ],
  };
  const color = getSliceColors(slotIndex, slotCount).label;

  return (
    <View style={[styles.labelFrame, frame]}>
      <Text
        allowFontScaling={false}
        numberOfLines={maxLineCount}
        style={[styles.label, { fontSize, lineHeight, color }]}
      >
        {label}
      </Text>
    </View>
  );
}
