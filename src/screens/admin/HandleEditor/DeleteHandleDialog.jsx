import { useState } from "react";
import Dialog from "../../../components/molecules/Dialog/Dialog";
import { useActions } from "../../shared/AppProvider";
import { useExclusiveTask } from "../../shared/useExclusiveTask";

export default function DeleteHandleDialog({ paymentHandle, onDeleted, onDismiss }) {
  const { deletePaymentHandle } = useActions();
  const { runTask } = useExclusiveTask();
  const [error, setError] = useState(null);

  async function deleteHandle() {
    const result = await deletePaymentHandle(paymentHandle.id);
    if (result.ok) {
      onDeleted();
    } else {
      setError(result.error);
    }
  }

  return (
    <Dialog
      icon="trash-outline"
      tone="error"
      title="Delete this handle?"
      message={`Guests will no longer see this ${paymentHandle.label} handle when they tap Pay.`}
      error={error}
      confirmLabel="Delete"
      onConfirm={() => runTask(deleteHandle)}
      onDismiss={onDismiss}
    />
  );
}
