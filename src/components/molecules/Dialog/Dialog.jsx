import { View } from "react-native";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import AppText from "../../atoms/AppText/AppText";
import Button from "../../atoms/Button/Button";
import FieldError from "../../atoms/FieldError/FieldError";
import IconTile from "../../atoms/IconTile/IconTile";
import Overlay from "../Overlay/Overlay";
import { styles } from "./styles";

/** A question or a notice. With `tone="error"`, the confirm button is drawn as destructive. */
export default function Dialog({
  icon,
  tone = "primary",
  title,
  message,
  error,
  confirmLabel,
  onConfirm,
  dismissLabel = "Cancel",
  onDismiss,
  children,
}) {
  const { isShort } = useWindowLayout();
  const buttonStyle = isShort && styles.buttonInRow;

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      {icon && !isShort && <IconTile icon={icon} tone={tone} isLarge />}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message && (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      <View style={[styles.buttons, isShort && styles.buttonRow]}>
        {confirmLabel && (
          <Button
            label={confirmLabel}
            variant={tone === "error" ? "danger" : "primary"}
            onPress={onConfirm}
            style={buttonStyle}
          />
        )}
        <Button label={dismissLabel} variant="outline" onPress={onDismiss} style={buttonStyle} />
      </View>
    </Overlay>
  );
}
