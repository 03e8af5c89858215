import { Switch, View } from "react-native";
import { useColors } from "../../../theme/ThemeProvider";
import { useActivity } from "../../atoms/ActivityTracker/ActivityTracker";
import PressableView from "../../atoms/PressableView/PressableView";
import ListRow from "../ListRow/ListRow";

/**
 * A row of a `RowGroup` with a switch named `title`. The whole row is the touch target, while a
 * screen reader sees only the switch as a control.
 */
export default function SwitchRow({ icon, title, subtitle, value, onChange }) {
  const colors = useColors();
  const { reportActivity } = useActivity();

  function handleValueChange(nextValue) {
    reportActivity();
    onChange(nextValue);
  }

  // The wrapper centers the switch, which aligns itself to the start on iOS.
  const control = (
    <View>
      <Switch
        accessible
        accessibilityLabel={title}
        value={value}
        onValueChange={handleValueChange}
        thumbColor={colors.white}
        trackColor={{ false: colors.controlOutline, true: colors.primary }}
        ios_backgroundColor={colors.controlOutline}
      />
    </View>
  );

  return (
    <PressableView
      role="none"
      accessible={false}
      focusable={false}
      onPress={() => onChange(!value)}
    >
      <ListRow icon={icon} title={title} subtitle={subtitle} trailing={control} />
    </PressableView>
  );
}
