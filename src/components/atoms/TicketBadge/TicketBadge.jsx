import { View } from "react-native";
import AppText from "../AppText/AppText";
import { useStyles } from "./styles";

const MAX_FONT_SCALE = 1.3;

/** A ticket number at the start of a row. Its font scale is capped to leave room for the title. */
export default function TicketBadge({ ticket }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText
        variant="bodyStrong"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.number}
      >
        #{ticket}
      </AppText>
    </View>
  );
}
