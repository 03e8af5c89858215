import { useState } from "react";
import { TextInput, View } from "react-native";
import { useTextScale } from "../../../theme/textScale";
import { useColors } from "../../../theme/ThemeProvider";
import { useActivity } from "../ActivityTracker/ActivityTracker";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import { useStyles } from "./styles";

/** A bordered `TextInput`. `label` is its accessible name; other props go to the `TextInput`. */
export default function Input({
  label,
  icon,
  prefix,
  trailing,
  hasError = false,
  isLarge = false,
  onChangeText,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const { reportActivity } = useActivity();
  const [isFocused, setIsFocused] = useState(false);
  const textScale = useTextScale();
  const largeStyle = { minHeight: 54 * textScale, fontSize: 19 * textScale };

  function handleChangeText(text) {
    reportActivity();
    onChangeText(text);
  }

  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} size={isLarge ? 22 * textScale : 20} color="onSurfaceVariant" />}
      {prefix && <AppText color="onSurfaceVariant">{prefix}</AppText>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        // In landscape, Android's full-screen editor would hide the messages around the field.
        disableFullscreenUI
        {...inputProps}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isLarge && largeStyle, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}
