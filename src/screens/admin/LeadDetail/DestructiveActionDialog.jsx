import Dialog from "../../../components/molecules/Dialog/Dialog";
import { useForm } from "../../shared/useForm";

/** Confirms the store `action`. It closes if the action succeeds, and shows the error otherwise. */
export default function DestructiveActionDialog({ action, onClose, ...dialogProps }) {
  const { submit, error } = useForm({ initialValues: {}, onSubmit: action });
  return (
    <Dialog
      {...dialogProps}
      tone="error"
      error={error}
      onConfirm={() => submit({ onSuccess: onClose })}
      onDismiss={onClose}
    />
  );
}
