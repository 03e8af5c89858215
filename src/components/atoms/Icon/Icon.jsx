import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "../../../theme/ThemeProvider";

/** A decorative Ionicon. `color` names a color token. */
export default function Icon({ name, size = 20, color = "primary" }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
