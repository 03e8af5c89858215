import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Button from "../../../components/atoms/Button/Button";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Columns from "../../../components/molecules/Columns/Columns";
import ActionDialog from "../../shared/ActionDialog";
import { useActions } from "../../shared/AppProvider";
import { useLeaveGuard } from "../../shared/useLeaveGuard";
import ContactCard from "./ContactCard";
import NotesField from "./NotesField";
import StatusRows from "./StatusRows";
import { useLeadNotes } from "./useLeadNotes";

/** The bottom bar sits on the keyboard, whose return key cannot end multiline input. */
function BottomBarButton({ onDelete }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? (
    <Button label="Done" onPress={() => Keyboard.dismiss()} />
  ) : (
    <Button variant="dangerTonal" icon="trash-outline" label="Delete lead" onPress={onDelete} />
  );
}

export default function ExistingLead({ lead }) {
  const { ticket } = lead;
  const navigation = useNavigation();
  const { deleteLead, withdrawLeadConsent } = useActions();
  const notes = useLeadNotes(lead);
  const { discardDialog } = useLeaveGuard(notes.saveError !== null);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  const dialogs = {
    withdraw: (
      <ActionDialog
        tone="error"
        icon="mail-outline"
        title="Stop updates for this guest?"
        message="They'll be left out of the mailing lists you export from now on. Only the guest can opt in again, at the kiosk."
        confirmLabel="Stop updates"
        action={() => withdrawLeadConsent(ticket)}
        onSuccess={closeDialog}
        onDismiss={closeDialog}
      />
    ),
    delete: (
      <ActionDialog
        tone="error"
        icon="trash-outline"
        title="Delete this lead?"
        message={`Their email, name and notes will be removed, and ticket #${ticket} won't be given out again. This can't be undone.`}
        confirmLabel="Delete"
        action={() => deleteLead(ticket)}
        onSuccess={closeDialog}
        onDismiss={closeDialog}
      />
    ),
  };

  return (
    <AdminScreen
      title="Lead Detail"
      onBack={navigation.goBack}
      headerAction={
        <IconButton
          icon="create-outline"
          label="Edit email and name"
          onPress={() => navigation.navigate("LeadEditor", { ticket })}
        />
      }
      primaryAction={<BottomBarButton onDelete={() => setDialogName("delete")} />}
      dialog={discardDialog ?? dialogs[dialogName]}
      hasColumns
    >
      <Columns
        left={<ContactCard lead={lead} />}
        right={
          <>
            <StatusRows lead={lead} onWithdrawConsent={() => setDialogName("withdraw")} />
            <NotesField notes={notes} />
          </>
        }
      />
    </AdminScreen>
  );
}
