import { useState } from "react";
import { View } from "react-native";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../../../domain/pin";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import AppText from "../../atoms/AppText/AppText";
import FieldError from "../../atoms/FieldError/FieldError";
import Icon from "../../atoms/Icon/Icon";
import PressableView from "../../atoms/PressableView/PressableView";
import { useStyles } from "./styles";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

/**
 * Collects a PIN, passes it to `onSubmit` and clears itself. `header` and `footer` go above and
 * below the keys, or beside them in a short window.
 */
export default function PinPad({
  header,
  footer,
  error,
  errorDetail,
  isDisabled = false,
  onSubmit,
}) {
  const styles = useStyles();
  const { isShort, isTall } = useWindowLayout();
  const [pin, setPin] = useState("");
  const keyStyle = [styles.key, isTall && styles.tallKey];

  function handleSubmit() {
    setPin("");
    onSubmit(pin);
  }

  function renderDigitKey(digit) {
    return (
      <PressableView
        key={digit}
        label={digit}
        isRepeatable
        isDisabled={isDisabled}
        onPress={() => setPin((current) => (current + digit).slice(0, MAX_PIN_LENGTH))}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText variant="title" maxFontSizeMultiplier={1.5}>
          {digit}
        </AppText>
      </PressableView>
    );
  }

  return (
    <View style={[styles.stack, isShort && styles.columns]}>
      <View style={[styles.stack, isShort && styles.column]}>
        {header}
        {isShort && footer}
      </View>

      <View style={[styles.stack, isShort && styles.column]}>
        <View style={styles.status}>
          {error && pin === "" ? (
            <FieldError message={error} detail={errorDetail} />
          ) : (
            <View accessible aria-label={`Digits entered: ${pin.length}`} style={styles.dots}>
              {Array.from({ length: Math.max(pin.length, MIN_PIN_LENGTH) }, (_, index) => (
                <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
              ))}
            </View>
          )}
        </View>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.keyRow}>
            {digits.map(renderDigitKey)}
          </View>
        ))}
        <View style={styles.keyRow}>
          <PressableView
            label="Delete digit"
            isRepeatable
            isDisabled={isDisabled}
            onPress={() => setPin((current) => current.slice(0, -1))}
            style={keyStyle}
          >
            <Icon name="backspace-outline" size={26} color="onSurface" />
          </PressableView>
          {renderDigitKey("0")}
          <PressableView
            label="Submit PIN"
            isDisabled={isDisabled || pin.length < MIN_PIN_LENGTH}
            onPress={handleSubmit}
            style={[keyStyle, styles.submitKey]}
          >
            <Icon name="arrow-forward" size={26} color="onPrimary" />
          </PressableView>
        </View>
      </View>

      {!isShort && footer}
    </View>
  );
}
