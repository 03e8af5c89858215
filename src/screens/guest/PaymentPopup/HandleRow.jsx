import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import Icon from "../../../components/atoms/Icon/Icon";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStyles } from "./styles";

const MAX_SHORT_HANDLE_LENGTH = 17;

export default function HandleRow({ handle, isCompact, isSelected, onPress }) {
  const styles = useStyles();
  const { guestScale } = useWindowLayout();
  const shortHandleSize = isCompact ? 20 : 24;
  const size = (handle.handle.length > MAX_SHORT_HANDLE_LENGTH ? 18 : shortHandleSize) * guestScale;

  return (
    <PressableView
      label={`${handle.label}, ${handle.handle}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.handle,
        isCompact && styles.compactHandle,
        isSelected && styles.selectedHandle,
      ]}
    >
      <View style={styles.fill}>
        <AppText variant="caption" color="onSurfaceVariant">
          {handle.label}
        </AppText>
        <DisplayText size={size} color="onSurface" allowFontScaling>
          {handle.handle}
        </DisplayText>
      </View>
      {handle.url && <Icon name="qr-code-outline" size={22} />}
    </PressableView>
  );
}
