import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import Stepper from "../../../components/molecules/Stepper/Stepper";
import TextField from "../../../components/molecules/TextField/TextField";
import { MAX_SLOT_LABEL_LENGTH, MAX_SLOT_WEIGHT, MIN_SLOT_WEIGHT } from "../../../domain/wheel";
import { useSlotFormat } from "../useSlotFormat";

const QUANTITY_HINT = "When this many are won, the prize leaves the wheel until your next event.";

export default function SlotFields({ form, previewSlot, isNew }) {
  const { formatChance, formatStock } = useSlotFormat();
  const chanceText = `${formatChance(previewSlot)} chance`;
  const stockHint = previewSlot.winCount > 0 ? ` So far: ${formatStock(previewSlot)}.` : "";
  useAnnouncement(form.isDirty ? chanceText : null);

  return (
    <>
      <TextField
        label="Prize name"
        placeholder="Free sticker"
        hint={`Up to ${MAX_SLOT_LABEL_LENGTH} characters. Short names read best.`}
        autoFocus={isNew}
        returnKeyType="done"
        {...form.getFieldProps("label")}
      />
      <RowGroup>
        <ListRow
          title="Weight"
          subtitle={chanceText}
          trailing={
            <Stepper
              label="weight"
              value={form.values.weight}
              min={MIN_SLOT_WEIGHT}
              max={MAX_SLOT_WEIGHT}
              onChange={(weight) => form.setValue("weight", weight)}
            />
          }
        />
      </RowGroup>
      <TextField
        label="Quantity per event"
        isOptional
        placeholder="Unlimited"
        hint={`${QUANTITY_HINT}${stockHint}`}
        keyboardType="number-pad"
        returnKeyType="done"
        {...form.getFieldProps("quantity")}
      />
    </>
  );
}
