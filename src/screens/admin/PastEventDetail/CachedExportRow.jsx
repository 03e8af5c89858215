import { useEffect, useState } from "react";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { useActions } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";

/** Renders nothing unless the event's CSV is still cached. */
export default function CachedExportRow({ event, shareExport }) {
  const { findEventExport } = useActions();
  const { formatDateTime } = useDeviceFormat();
  const [file, setFile] = useState(null);

  useEffect(() => {
    findEventExport(event).then(setFile);
  }, [event, findEventExport]);

  // The system can clear the cache while the screen is open.
  async function refreshFile() {
    const currentFile = await findEventExport(event);
    setFile(currentFile);
    return currentFile
      ? { ok: true, path: currentFile.path }
      : { ok: false, error: "That file is no longer on this device." };
  }

  if (file === null) {
    return null;
  }
  const staleNote = event.exportConfirmedAt ? "" : ". It may lack later leads and figures.";
  return (
    <RowGroup>
      <ListRow
        icon="share-outline"
        title="Share the CSV again"
        subtitle={`Exported ${formatDateTime(file.modifiedAtMs)}${staleNote}`}
        onPress={() => shareExport(refreshFile)}
      />
    </RowGroup>
  );
}
