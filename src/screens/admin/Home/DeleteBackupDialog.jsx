import ActionDialog from "../../shared/ActionDialog";
import { useActions } from "../../shared/AppProvider";
import { useOwnerAuthentication } from "../../shared/useOwnerAuthentication";

export default function DeleteBackupDialog({ backupFile, onClose }) {
  const { deleteBackups } = useActions();
  const authenticateOwner = useOwnerAuthentication();

  // After a storage wipe anyone can set a new PIN, so the PIN does not protect the backup.
  async function deleteBackup() {
    if ((await authenticateOwner("Delete your backup")) === "denied") {
      return { ok: false, error: "Enter this device's passcode to delete the backup." };
    }
    return deleteBackups([backupFile.eventId]);
  }

  return (
    <ActionDialog
      icon="trash-outline"
      tone="error"
      title="Delete this backup?"
      message="It may be the only copy of those leads. This can't be undone."
      confirmLabel="Delete"
      action={deleteBackup}
      onSuccess={onClose}
      onDismiss={onClose}
    />
  );
}
