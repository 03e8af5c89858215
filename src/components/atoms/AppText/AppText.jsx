import { Text } from "react-native";
import { useColors } from "../../../theme/ThemeProvider";
import { typography } from "../../../theme/tokens";

/** `variant` names a `typography` token and `color` a color token. */
export default function AppText({ variant = "body", color = "onSurface", align, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
