import { ActivityIndicator } from "react-native";
import { useColors } from "../../../theme/ThemeProvider";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import PressableView from "../PressableView/PressableView";
import { useStyles } from "./styles";

const LABEL_COLORS = {
  primary: "onPrimary",
  outline: "primary",
  text: "onSurfaceVariant",
  danger: "onPrimary",
  dangerTonal: "error",
  accent: "onKioskAccent",
  glass: "onKiosk",
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
  labelStyle,
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];

  return (
    <PressableView
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} align="center" style={[styles.label, labelStyle]}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </PressableView>
  );
}
