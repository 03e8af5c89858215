import { View } from "react-native";
import Backdrop from "../../atoms/Backdrop/Backdrop";
import { styles } from "./styles";

/** A card with the kiosk's backdrop, for use on an admin screen. It centers `children`. */
export default function KioskPanel({ style, children, ...props }) {
  return (
    <View style={[styles.panel, style]} {...props}>
      <Backdrop />
      {children}
    </View>
  );
}
