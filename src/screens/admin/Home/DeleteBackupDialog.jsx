import { useState } from "react";
import Dialog from "../../../components/molecules/Dialog/Dialog";
import { useActions, useServices } from "../../shared/AppProvider";

export default function DeleteBackupDialog({ backupFile, onClose }) {
  const { deleteBackups } = useActions();
  const { deviceAuthentication } = useServices();
  const [error, setError] = useState(null);

  async function handleConfirm() {
    // After a storage wipe anyone can set a new PIN, so the PIN does not protect the backup.
    const hasPasscode = await deviceAuthentication.isAvailable();
    if (hasPasscode && !(await deviceAuthentication.authenticate("Delete your backup"))) {
      return;
    }
    const result = await deleteBackups([backupFile.eventId]);
    if (result.ok) {
      onClose();
    } else {
      setError(result.error);
    }
  }

  return (
    <Dialog
      icon="trash-outline"
      tone="error"
      title="Delete this backup?"
      message="It may be the only copy of those leads. This can't be undone."
      error={error}
      confirmLabel="Delete"
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
