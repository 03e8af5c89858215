import { View } from "react-native";
import AppText from "../../atoms/AppText/AppText";
import IconTile from "../../atoms/IconTile/IconTile";
import { styles } from "./styles";

/** Shows `icon` or a custom `illustration`. It fills and centers in the space that it is given. */
export default function EmptyState({ icon, tone, illustration, title, message, children }) {
  return (
    <View style={styles.root}>
      {illustration ?? <IconTile icon={icon} tone={tone} isLarge />}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}
