import { View } from "react-native";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import AppText from "../../atoms/AppText/AppText";
import IconTile from "../../atoms/IconTile/IconTile";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { styles } from "./styles";

/** The `header` of a `PinPad`. Without an `illustration`, it shows a lock where there is room. */
export default function PinHeader({ illustration, title, message }) {
  const { isTall } = useWindowLayout();
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      {illustration ?? (isTall && <IconTile icon="lock-closed" isLarge />)}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}
