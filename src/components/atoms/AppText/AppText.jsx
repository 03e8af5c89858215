import { StyleSheet, Text } from "react-native";
import { useTextScale } from "../../../theme/textScale";
import { useColors } from "../../../theme/ThemeProvider";
import { typography } from "../../../theme/tokens";

/** `variant` names a `typography` token and `color` a color token. */
export default function AppText({ variant = "body", color = "onSurface", align, style, ...props }) {
  const colors = useColors();
  const textScale = useTextScale();
  const textStyle = StyleSheet.flatten([
    typography[variant],
    { color: colors[color], textAlign: align },
    style,
  ]);
  const size = {
    fontSize: textStyle.fontSize * textScale,
    lineHeight: textStyle.lineHeight * textScale,
  };
  return <Text {...props} style={[textStyle, size]} />;
}
