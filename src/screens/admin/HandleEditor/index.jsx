import { useRef, useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import Columns from "../../../components/molecules/Columns/Columns";
import { useStoreState } from "../../shared/AppProvider";
import { useLeaveGuard } from "../../shared/useLeaveGuard";
import DeleteHandleDialog from "./DeleteHandleDialog";
import HandleFields from "./HandleFields";
import HandlePreview from "./HandlePreview";
import { useHandleForm } from "./useHandleForm";

/** Edits the handle that the route parameter `handleId` names, or adds one without it. */
export default function HandleEditor({ navigation, route }) {
  const handleId = route.params?.handleId;
  const storedHandle = useStoreState((state) =>
    state.paymentHandles.find(({ id }) => id === handleId),
  );
  const form = useHandleForm(storedHandle);
  const { discardDialog, leaveScreen } = useLeaveGuard(form.isDirty);
  const [handleToDelete, setHandleToDelete] = useState(null);
  const scrollRef = useRef(null);
  const handleInputRef = useRef(null);

  function scrollToError({ fieldErrors }) {
    if (fieldErrors?.handle && !fieldErrors.label) {
      handleInputRef.current.focus();
    } else {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }

  function handleSave() {
    form.submit({ onSuccess: leaveScreen, onFailure: scrollToError });
  }

  const deleteDialog = handleToDelete && (
    <DeleteHandleDialog
      paymentHandle={handleToDelete}
      onDeleted={leaveScreen}
      onDismiss={() => setHandleToDelete(null)}
    />
  );

  return (
    <AdminScreen
      title={handleId ? "Edit Handle" : "New Handle"}
      onBack={navigation.goBack}
      headerAction={
        storedHandle && (
          <IconButton
            icon="trash-outline"
            color="error"
            label="Delete handle"
            onPress={() => setHandleToDelete(storedHandle)}
          />
        )
      }
      primaryAction={<Button label="Save handle" onPress={handleSave} />}
      dialog={discardDialog ?? deleteDialog}
      scrollRef={scrollRef}
      hasColumns
    >
      {form.error && <Banner tone="error" title={form.error} />}
      <Columns
        left={<HandleFields form={form} handleInputRef={handleInputRef} />}
        right={<HandlePreview {...form.handleFields} />}
      />
    </AdminScreen>
  );
}
