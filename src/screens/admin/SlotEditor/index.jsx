import { useRef, useState } from "react";
import { KeyboardController } from "react-native-keyboard-controller";
import Button from "../../../components/atoms/Button/Button";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import Columns from "../../../components/molecules/Columns/Columns";
import { useLeaveGuard } from "../../shared/useLeaveGuard";
import DeleteSlotDialog from "./DeleteSlotDialog";
import SlicePreview from "./SlicePreview";
import SlotFields from "./SlotFields";
import { useSlotForm } from "./useSlotForm";

/** Edits the slot that the route parameter `slotId` names, or adds one. */
export default function SlotEditor({ navigation, route }) {
  const { form, savedSlot, previewSlot, previewSlots } = useSlotForm(route.params?.slotId);
  const { discardDialog, leaveScreen } = useLeaveGuard(form.isDirty);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const scrollRef = useRef(null);

  async function scrollToError({ fieldErrors }) {
    await KeyboardController.dismiss();
    if (fieldErrors?.quantity && !fieldErrors.label) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  function handleSave() {
    form.submit({ onSuccess: leaveScreen, onFailure: scrollToError });
  }

  const deleteDialog = isDeleteDialogOpen && (
    <DeleteSlotDialog
      slot={savedSlot}
      onDeleted={leaveScreen}
      onDismiss={() => setIsDeleteDialogOpen(false)}
    />
  );

  return (
    <AdminScreen
      title={savedSlot ? "Edit Slot" : "Add Slot"}
      onBack={navigation.goBack}
      primaryAction={<Button label="Save slot" onPress={handleSave} />}
      dialog={discardDialog ?? deleteDialog}
      scrollRef={scrollRef}
      hasColumns
    >
      {form.error && <Banner tone="error" title={form.error} />}
      <Columns
        left={<SlicePreview slot={previewSlot} slots={previewSlots} />}
        right={
          <>
            <SlotFields form={form} previewSlot={previewSlot} isNew={!savedSlot} />
            {savedSlot && (
              <Button
                variant="dangerTonal"
                icon="trash-outline"
                label="Delete slot"
                onPress={() => setIsDeleteDialogOpen(true)}
              />
            )}
          </>
        }
      />
    </AdminScreen>
  );
}
