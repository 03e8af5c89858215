import { View } from "react-native";
import { styles } from "./styles";

/** Fills the screen with `children`, and hides them from screen readers while `dialog` shows. */
export default function DialogHost({ dialog, style, children }) {
  return (
    <View style={[styles.fill, style]}>
      {/* Not collapsable: a change of aria-hidden must not move the native views inside. */}
      <View collapsable={false} aria-hidden={Boolean(dialog)} style={styles.fill}>
        {children}
      </View>
      {dialog}
    </View>
  );
}
