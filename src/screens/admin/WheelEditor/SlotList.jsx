import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { MAX_SLOT_COUNT, summarizeSlots } from "../../../domain/wheel";
import { selectCurrentEvent, selectPrizeWinCounts } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";
import MoveButtons from "./MoveButtons";
import SlotRow from "./SlotRow";

export default function SlotList({ isEditable, onEdit, onMove }) {
  const event = useStoreState(selectCurrentEvent);
  const wheelSlots = useStoreState((state) => state.wheelSlots);
  const prizeWinCounts = useStoreState(selectPrizeWinCounts);
  const slots = summarizeSlots(wheelSlots, prizeWinCounts);
  const sliceCount = slots.filter(({ sliceIndex }) => sliceIndex !== null).length;

  const footnotes = [
    isEditable && `${slots.length} of ${MAX_SLOT_COUNT} slots.`,
    "Slices are the same size; the weight sets the chance.",
    event && "Wins are counted for this event.",
    sliceCount < slots.length && "A prize that is out of stock returns at your next one.",
  ];

  return (
    <>
      <RowGroup>
        {slots.map((slot) => (
          <View key={slot.id}>
            <SlotRow
              slot={slot}
              sliceCount={sliceCount}
              onPress={isEditable ? () => onEdit(slot) : null}
            />
            {isEditable && <MoveButtons slot={slot} slotCount={slots.length} onMove={onMove} />}
          </View>
        ))}
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        {footnotes.filter(Boolean).join(" ")}
      </AppText>
    </>
  );
}
