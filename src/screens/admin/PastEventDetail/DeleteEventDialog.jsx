import ActionDialog from "../../shared/ActionDialog";
import { useActions } from "../../shared/AppProvider";

export default function DeleteEventDialog({ event, onDismiss }) {
  const { deletePastEvent } = useActions();
  return (
    <ActionDialog
      icon="trash-outline"
      tone="error"
      title="Delete this event?"
      message="This deletes its survey, its results and any of its exported files still on this device. It can't be undone."
      confirmLabel="Delete"
      action={() => deletePastEvent(event.id)}
      onDismiss={onDismiss}
    />
  );
}
