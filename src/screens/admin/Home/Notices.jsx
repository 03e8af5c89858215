import Banner from "../../../components/molecules/Banner/Banner";
import { MAX_LEAD_COUNT } from "../../../domain/lead";
import { selectLeadCounts, selectRecoveryBackups } from "../../../store/selectors";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useCsvShare } from "../../shared/useCsvShare";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import MissingLeadsBanner from "../MissingLeadsBanner";

export default function Notices({ onDeleteBackup }) {
  const { dismissWriteFailure, setKeepAwakeFailed } = useActions();
  const { formatDateTime, formatNumber } = useDeviceFormat();
  const { shareBackup, shareError } = useCsvShare();
  const hasWriteFailed = useStoreState((state) => state.hasWriteFailed);
  const hasKeepAwakeFailed = useStoreState((state) => state.hasKeepAwakeFailed);
  const recoveryBackups = useStoreState(selectRecoveryBackups);
  const { leadCount } = useStoreState(selectLeadCounts);

  return (
    <>
      {hasWriteFailed && (
        <Banner
          tone="error"
          title="Something couldn't be saved"
          message="This device may be out of storage. Free up some space. Every guest who saw a ticket number is saved."
          actions={[{ label: "Dismiss", onPress: dismissWriteFailure }]}
        />
      )}
      <MissingLeadsBanner />
      {recoveryBackups.map((file) => (
        <Banner
          key={file.path}
          tone="warning"
          icon="archive-outline"
          title="We found a backup of your leads"
          message={`Saved ${formatDateTime(file.modifiedAtMs)}. It may hold leads that are no longer in the app.`}
          actions={[
            {
              label: "Share backup",
              onPress: () => shareBackup(file, { requiresPasscode: false }),
            },
            { label: "Delete backup", onPress: () => onDeleteBackup(file) },
          ]}
        />
      ))}
      {shareError && <Banner tone="error" title={shareError} />}
      {leadCount >= MAX_LEAD_COUNT && (
        <Banner
          tone="warning"
          title="This event is full"
          message={`It holds ${formatNumber(MAX_LEAD_COUNT)} leads. Close it and start a new event to take more sign-ups.`}
        />
      )}
      {hasKeepAwakeFailed && (
        <Banner
          tone="warning"
          icon="moon-outline"
          title="The screen may turn off in the kiosk"
          message="Boothlight couldn't keep it on. Turn off auto-lock in this device's display settings."
          actions={[{ label: "Got it", onPress: () => setKeepAwakeFailed(false) }]}
        />
      )}
    </>
  );
}
