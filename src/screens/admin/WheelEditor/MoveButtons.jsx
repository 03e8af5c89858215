import { View } from "react-native";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import { useStyles } from "./styles";

/** Overlays a `SlotRow` as its sibling, because a screen reader cannot reach nested buttons. */
export default function MoveButtons({ slot, slotCount, onMove }) {
  const styles = useStyles();
  return (
    <View style={styles.moveButtons}>
      <IconButton
        variant="tonal"
        icon="arrow-up"
        label={`Move ${slot.label} up`}
        isDisabled={slot.position === 0}
        onPress={() => onMove(slot, -1)}
      />
      <IconButton
        variant="tonal"
        icon="arrow-down"
        label={`Move ${slot.label} down`}
        isDisabled={slot.position === slotCount - 1}
        onPress={() => onMove(slot, 1)}
      />
    </View>
  );
}
