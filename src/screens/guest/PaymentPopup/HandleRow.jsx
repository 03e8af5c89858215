import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import Icon from "../../../components/atoms/Icon/Icon";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStyles } from "./styles";

const MIN_FONT_SIZE = 14;
// The font size times the character count that fits on one line of a small phone.
const LINE_CAPACITY = 440;
const GRID_LINE_CAPACITY = 320;

export default function HandleRow({ handle, isCompact, isSelected, onPress }) {
  const styles = useStyles();
  const { guestScale, isShort } = useWindowLayout();
  const text = handle.handle.replace(/^https:\/\//i, "");
  const isInGrid = isCompact && isShort;
  const lineCapacity = isInGrid ? GRID_LINE_CAPACITY : LINE_CAPACITY;
  const maxFontSize = isCompact ? 18 : 24;
  const fontSize = Math.max(Math.min(lineCapacity / text.length, maxFontSize), MIN_FONT_SIZE);

  return (
    <PressableView
      label={`${handle.label}, ${text}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.handle,
        isCompact && styles.compactHandle,
        isInGrid && styles.gridHandle,
        isSelected && styles.selectedHandle,
      ]}
    >
      <View style={styles.handleHeader}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.fill}>
          {handle.label}
        </AppText>
        {handle.url && <Icon name="qr-code-outline" size={16 * guestScale} />}
      </View>
      <DisplayText size={fontSize * guestScale} weight="bold" color="onSurface" allowFontScaling>
        {text}
      </DisplayText>
    </PressableView>
  );
}
