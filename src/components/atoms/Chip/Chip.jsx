import AppText from "../AppText/AppText";
import PressableView from "../PressableView/PressableView";
import { HIT_SLOP, useStyles } from "./styles";

export default function Chip({ label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <PressableView
      role="radio"
      label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? "primary" : "onSurface"} style={styles.label}>
        {label}
      </AppText>
    </PressableView>
  );
}
