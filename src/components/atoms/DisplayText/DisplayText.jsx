import { Text } from "react-native";
import { useColors } from "../../../theme/ThemeProvider";
import { fonts } from "../../../theme/tokens";

/** Large text whose `size` the caller derives from the window, so it ignores the font scale. */
export default function DisplayText({
  size,
  weight = "extraBold",
  color = "onKiosk",
  align,
  style,
  ...props
}) {
  const colors = useColors();
  const isHeadline = weight === "extraBold";
  const textStyle = {
    color: colors[color],
    textAlign: align,
    fontFamily: fonts[weight],
    fontSize: size,
    lineHeight: Math.ceil(size * (isHeadline ? 1.2 : 1.35)),
    letterSpacing: isHeadline ? size * -0.025 : 0,
  };
  return <Text allowFontScaling={false} {...props} style={[textStyle, style]} />;
}
