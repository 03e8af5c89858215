import { View } from "react-native";
import { useColors } from "../../../theme/ThemeProvider";
import AppText from "../../atoms/AppText/AppText";
import Icon from "../../atoms/Icon/Icon";
import PressableView from "../../atoms/PressableView/PressableView";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { ACTION_HIT_SLOP, styles } from "./styles";

const TONE_ICONS = {
  primary: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  error: "alert-circle-outline",
};

/** An announced notice. `tone` is a key of TONE_ICONS; each action is `{ label, onPress }`. */
export default function Banner({ tone, icon = TONE_ICONS[tone], title, message, actions = [] }) {
  const backgroundColor = useColors()[`${tone}Container`];
  useAnnouncement(title);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <AppText role="alert" variant="bodyStrong" color={tone}>
          {title}
        </AppText>
        {message && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <PressableView key={label} label={label} hitSlop={ACTION_HIT_SLOP} onPress={onPress}>
                <AppText variant="bodyStrong" color={tone} style={styles.actionLabel}>
                  {label}
                </AppText>
              </PressableView>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
