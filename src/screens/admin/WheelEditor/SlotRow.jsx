import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { getSliceColors } from "../../../theme/getSliceColors";
import { useSlotFormat } from "../useSlotFormat";
import { useStyles } from "./styles";

/** Shows a `slot` from `summarizeSlots`. Without `onPress` the row is read-only. */
export default function SlotRow({ slot, sliceCount, onPress }) {
  const styles = useStyles();
  const { formatChance, formatStock } = useSlotFormat();
  const isOutOfStock = slot.sliceIndex === null;
  const chanceText = `Weight ${slot.weight} · ${formatChance(slot)} chance`;
  const stockText = formatStock(slot);
  const label = [slot.label, chanceText, stockText].filter(Boolean).join(", ");
  const swatchStyle = isOutOfStock
    ? styles.emptySwatch
    : { backgroundColor: getSliceColors(slot.sliceIndex, sliceCount).fill };

  const content = (
    <>
      <View testID="slot-swatch" style={[styles.swatch, swatchStyle]} />
      <View style={[styles.texts, onPress && styles.textsBesideMoveButtons]}>
        <AppText variant="bodyStrong">{slot.label}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {chanceText}
        </AppText>
        {stockText && (
          <AppText variant="label" color={isOutOfStock ? "warning" : "onSurfaceVariant"}>
            {stockText}
          </AppText>
        )}
      </View>
    </>
  );

  return onPress ? (
    <PressableView label={label} onPress={onPress} style={[styles.row, styles.editableRow]}>
      {content}
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </PressableView>
  ) : (
    <View accessible aria-label={`${label}, locked`} style={styles.row}>
      {content}
      <Icon name="lock-closed-outline" size={18} color="onSurfaceVariant" />
    </View>
  );
}
