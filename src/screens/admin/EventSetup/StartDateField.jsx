import { useCallback, useState } from "react";
import { Keyboard } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import Field from "../../../components/molecules/Field/Field";
import { formatLocalDate, parseLocalDate } from "../../../domain/dates";
import { useColors } from "../../../theme/ThemeProvider";
import { useServices } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { useStyles } from "./styles";

/** `setValue` is the form's stable setter, because `DatePicker` needs stable callbacks. */
export default function StartDateField({ value, setValue }) {
  const styles = useStyles();
  const colors = useColors();
  const { DatePicker } = useServices();
  const { formatDate } = useDeviceFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatDate(value, { weekday: "short", year: "numeric" });

  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const handlePick = useCallback(
    (date) => {
      setIsPickerOpen(false);
      setValue("startDate", formatLocalDate(date));
    },
    [setValue],
  );

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field label="Start date">
      <PressableView
        label={`Start date, ${dateText}`}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
        style={styles.dateButton}
      >
        <Icon name="calendar-outline" color="onSurfaceVariant" />
        <AppText style={styles.dateText}>{dateText}</AppText>
      </PressableView>
      {isPickerOpen && (
        <DatePicker
          date={parseLocalDate(value)}
          accentColor={colors.primary}
          onPick={handlePick}
          onDismiss={closePicker}
        />
      )}
    </Field>
  );
}
