import Dialog from "../../../components/molecules/Dialog/Dialog";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { selectLeadCounts } from "../../../store/selectors";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useCsvShare } from "../../shared/useCsvShare";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import MailingListRow from "../MailingListRow";

export default function ShareDialog({ onClose }) {
  const { exportEventCsv } = useActions();
  const { formatCount } = useDeviceFormat();
  const { shareExport, shareError } = useCsvShare();
  const { leadCount } = useStoreState(selectLeadCounts);

  async function shareFile(exportAction) {
    if (await shareExport(exportAction)) {
      onClose();
    }
  }

  return (
    <Dialog
      icon="share-outline"
      title="Share your leads"
      message="Send yourself a copy at any time. Your leads stay on this device too."
      error={shareError}
      onDismiss={onClose}
    >
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title="Export full CSV"
          subtitle={`${formatCount(leadCount, "lead")}, with notes`}
          onPress={() => shareFile(exportEventCsv)}
        />
        <MailingListRow shareExport={shareFile} />
      </RowGroup>
    </Dialog>
  );
}
