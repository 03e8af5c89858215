import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useKioskContent } from "../useKioskContent";
import { useFieldStyles } from "./styles";

const LABELS = { spin: "Spin the wheel", drawing: "Enter the drawing" };

export default function SubmitButtons({ onSubmit }) {
  const styles = useFieldStyles();
  const { hasLargeText, isTablet } = useWindowLayout();
  const { rewardMode } = useKioskContent();

  if (rewardMode !== "choice") {
    return (
      <Button
        variant="accent"
        label={LABELS[rewardMode]}
        trailingIcon="arrow-forward"
        onPress={() => onSubmit(rewardMode)}
        style={styles.submitButton}
        labelStyle={styles.submitLabel}
      />
    );
  }

  const buttonProps = {
    style: [styles.submitButton, styles.choiceButton],
    labelStyle: isTablet ? styles.submitLabel : styles.choiceLabel,
  };
  return (
    <View style={[styles.choices, !hasLargeText && styles.choiceRow]}>
      <Button
        variant="accent"
        label={LABELS.spin}
        onPress={() => onSubmit("spin")}
        {...buttonProps}
      />
      <AppText variant="label" color="onSurfaceVariant" align="center">
        or
      </AppText>
      <Button label={LABELS.drawing} onPress={() => onSubmit("drawing")} {...buttonProps} />
    </View>
  );
}
