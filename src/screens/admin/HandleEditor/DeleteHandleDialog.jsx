import ActionDialog from "../../shared/ActionDialog";
import { useActions } from "../../shared/AppProvider";

export default function DeleteHandleDialog({ paymentHandle, onDeleted, onDismiss }) {
  const { deletePaymentHandle } = useActions();
  return (
    <ActionDialog
      icon="trash-outline"
      tone="error"
      title="Delete this handle?"
      message={`Guests will no longer see this ${paymentHandle.label} handle when they tap Pay.`}
      confirmLabel="Delete"
      action={() => deletePaymentHandle(paymentHandle.id)}
      onSuccess={onDeleted}
      onDismiss={onDismiss}
    />
  );
}
