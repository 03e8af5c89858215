import { View } from "react-native";
import AppText from "../../atoms/AppText/AppText";
import IconButton from "../../atoms/IconButton/IconButton";
import PrizeWheel from "../PrizeWheel/PrizeWheel";
import { useStyles } from "./styles";

const MAX_TITLE_SCALE = 1.4;

/** Without `onBack` it is the header of the first screen, with the logo and a larger title. */
export default function Header({ title, onBack, action }) {
  const styles = useStyles();
  return (
    <View style={styles.headerRow}>
      <View style={styles.headerSlot}>
        {onBack ? (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        ) : (
          <PrizeWheel size={34} />
        )}
      </View>
      <AppText
        role="heading"
        variant={onBack ? "heading" : "title"}
        align={onBack ? "center" : "left"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.fill}
      >
        {title}
      </AppText>
      <View style={styles.headerSlot}>{action}</View>
    </View>
  );
}
