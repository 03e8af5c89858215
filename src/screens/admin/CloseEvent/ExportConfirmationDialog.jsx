import { selectLeadCounts } from "../../../store/selectors";
import ActionDialog from "../../shared/ActionDialog";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";

function describeContents(leadCount, formatNumber) {
  if (leadCount === 0) return "your results";
  if (leadCount === 1) return "your 1 lead";
  return `all ${formatNumber(leadCount)} leads`;
}

/** The share sheet does not report a cancel, so the vendor has to. */
export default function ExportConfirmationDialog({ onConfirmed, onDismiss }) {
  const { confirmExport } = useActions();
  const { formatNumber } = useDeviceFormat();
  const { leadCount } = useStoreState(selectLeadCounts);
  const contents = describeContents(leadCount, formatNumber);

  return (
    <ActionDialog
      icon="document-text-outline"
      title="Did you send or save the file?"
      message={`It holds ${contents}. Check that you have it before you reset.`}
      confirmLabel="Yes, I have it"
      action={confirmExport}
      onSuccess={onConfirmed}
      dismissLabel="No, I cancelled"
      onDismiss={onDismiss}
    />
  );
}
