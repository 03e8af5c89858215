import { View } from "react-native";
import { useColors } from "../../../theme/ThemeProvider";
import Icon from "../Icon/Icon";
import { styles } from "./styles";

/** `tone` is "primary", "success", "warning" or "error". */
export default function IconTile({ icon, tone = "primary", isLarge = false }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors[`${tone}Container`], borderColor: colors.divider };
  return (
    <View style={[styles.tile, isLarge && styles.large, colorStyle]}>
      <Icon name={icon} color={tone} size={isLarge ? 26 : 20} />
    </View>
  );
}
