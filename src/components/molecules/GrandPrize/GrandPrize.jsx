import { View } from "react-native";
import DisplayText from "../../atoms/DisplayText/DisplayText";
import Icon from "../../atoms/Icon/Icon";
import { useStyles } from "./styles";

/** Names the drawing's `prize` on a kiosk background, if there is one. `size` is the font size. */
export default function GrandPrize({ prize, size }) {
  const styles = useStyles();
  if (prize === "") {
    return null;
  }
  const frame = {
    gap: size * 0.5,
    paddingHorizontal: size * 0.8,
    paddingVertical: size * 0.4,
    borderRadius: size * 1.1,
  };
  return (
    <View style={[styles.pill, frame]}>
      <Icon name="trophy" size={size * 1.1} color="kioskAccent" />
      <DisplayText size={size} weight="bold" style={styles.text}>
        Grand prize: {prize}
      </DisplayText>
    </View>
  );
}
