import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback } from "react";
import { Platform } from "react-native";

/**
 * Shows the platform's date picker while mounted: a calendar in place on iOS, and on Android a
 * dialog, which the library opens through `DateTimePickerAndroid.open`. It opens that dialog
 * again whenever a callback changes, so `onPick` and `onDismiss` must be stable.
 */
export default function DatePicker({ date, accentColor, onPick, onDismiss }) {
  const handleValueChange = useCallback((event, pickedDate) => onPick(pickedDate), [onPick]);
  return (
    <DateTimePicker
      testID="date-picker"
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={date}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  );
}
