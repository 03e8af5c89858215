import Banner from "../../../components/molecules/Banner/Banner";
import Dialog from "../../../components/molecules/Dialog/Dialog";
import TextField from "../../../components/molecules/TextField/TextField";
import { EXPORT_RETENTION_DAYS } from "../../../store/exportActions";
import { useActions } from "../../shared/AppProvider";
import { useForm } from "../../shared/useForm";
import { useHasRecoveryBackup } from "./useHasRecoveryBackup";

export default function ResetWithoutExportDialog({ onDismiss }) {
  const { resetWithoutExport } = useActions();
  const hasRecoveryBackup = useHasRecoveryBackup();
  const form = useForm({ initialValues: { confirmation: "" }, onSubmit: resetWithoutExport });

  return (
    <Dialog
      icon="warning-outline"
      tone="error"
      title="Reset without export?"
      message={`This deletes every lead for good. Your results are kept. Any exported file stays on this device for up to ${EXPORT_RETENTION_DAYS} days.`}
      error={form.error}
      confirmLabel="Delete leads and reset"
      onConfirm={() => form.submit({ onSuccess: onDismiss })}
      onDismiss={onDismiss}
    >
      {hasRecoveryBackup && (
        <Banner
          tone="warning"
          title="The backup is deleted too"
          message="It may be the only copy of the missing leads. Share it from Home first."
        />
      )}
      <TextField
        label="Type RESET to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getFieldProps("confirmation")}
      />
    </Dialog>
  );
}
