import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import { styles } from "./styles";

/** Renders nothing without a `message`. `detail`, such as a countdown, is not announced. */
export default function FieldError({ message, detail }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="error" />
      <AppText role="alert" variant="caption" color="error" style={styles.message}>
        {detail ? `${message} ${detail}` : message}
      </AppText>
    </View>
  );
}
