import Icon from "../../../components/atoms/Icon/Icon";
import Dialog from "../../../components/molecules/Dialog/Dialog";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { selectLeadCounts } from "../../../store/selectors";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useCsvShare } from "../../shared/useCsvShare";
import { useDeviceFormat } from "../../shared/useDeviceFormat";

export default function ShareDialog({ onClose }) {
  const { exportEventCsv, exportMailingList } = useActions();
  const { formatCount } = useDeviceFormat();
  const { shareExport, shareError } = useCsvShare();
  const { leadCount, consentCount } = useStoreState(selectLeadCounts);
  const hasMailingList = consentCount > 0;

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
          title="Full CSV"
          subtitle={`${formatCount(leadCount, "lead")}, with notes`}
          onPress={() => shareFile(exportEventCsv)}
        />
        {/* `isDisabled` would fade the subtitle that gives the reason. */}
        <ListRow
          icon="mail-outline"
          title="Mailing list"
          subtitle={
            hasMailingList
              ? `${formatCount(consentCount, "guest")} who opted in`
              : "No one has opted in to updates yet"
          }
          trailing={hasMailingList ? null : <Icon name="ban-outline" color="onSurfaceVariant" />}
          disabled={!hasMailingList}
          onPress={() => shareFile(exportMailingList)}
        />
      </RowGroup>
    </Dialog>
  );
}
