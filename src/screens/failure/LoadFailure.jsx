import Button from "../../components/atoms/Button/Button";
import Banner from "../../components/molecules/Banner/Banner";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import PlainScreen from "../../components/molecules/PlainScreen/PlainScreen";
import { useStoreState } from "../shared/AppProvider";
import { useCsvShare } from "../shared/useCsvShare";
import { useDeviceFormat } from "../shared/useDeviceFormat";

const TEXTS_BY_LOAD_STATUS = {
  failed: {
    title: "We couldn't open your data",
    message:
      "Nothing has been changed or deleted. Close Boothlight completely, then open it again.",
  },
  newerFormat: {
    title: "Update Boothlight",
    message: "Your data was saved by a newer version. It is untouched, and opens once you update.",
  },
};

export default function LoadFailure() {
  const loadStatus = useStoreState((state) => state.loadStatus);
  const backupFiles = useStoreState((state) => state.backupFiles);
  const { formatDateTime } = useDeviceFormat();
  const { shareBackup, shareError } = useCsvShare();

  return (
    <PlainScreen>
      <EmptyState icon="warning-outline" tone="warning" {...TEXTS_BY_LOAD_STATUS[loadStatus]} />
      {backupFiles.map((file) => (
        <Button
          key={file.path}
          variant="outline"
          icon="share-outline"
          label={`Backup from ${formatDateTime(file.modifiedAtMs)}`}
          // A guest may be the one who sees this screen, and there is no PIN to check.
          onPress={() => shareBackup(file, { requiresPasscode: true })}
        />
      ))}
      {shareError && <Banner tone="error" title={shareError} />}
    </PlainScreen>
  );
}
