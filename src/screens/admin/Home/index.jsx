import { useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Columns from "../../../components/molecules/Columns/Columns";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { selectCurrentEvent } from "../../../store/selectors";
import { useActions, useStoreState } from "../../shared/AppProvider";
import BoothIllustration from "./BoothIllustration";
import DeleteBackupDialog from "./DeleteBackupDialog";
import EventSummary from "./EventSummary";
import HomeLinks from "./HomeLinks";
import Notices from "./Notices";
import SignUpChart from "./SignUpChart";
import { useKioskStart } from "./useKioskStart";

export default function Home({ navigation }) {
  const { reopenEvent } = useActions();
  const event = useStoreState(selectCurrentEvent);
  const { requestKioskStart, kioskStartDialog } = useKioskStart();
  const [backupToDelete, setBackupToDelete] = useState(null);
  const isClosing = event?.status === "closing";

  function renderPrimaryAction() {
    if (event === null) {
      return (
        <Button icon="add" label="Create event" onPress={() => navigation.navigate("EventSetup")} />
      );
    }
    if (isClosing) {
      return (
        <Button
          icon="flag"
          label="Finish closing"
          onPress={() => navigation.navigate("CloseEvent")}
        />
      );
    }
    return <Button icon="play" label="Start Kiosk" onPress={requestKioskStart} />;
  }

  const deleteBackupDialog = backupToDelete && (
    <DeleteBackupDialog backupFile={backupToDelete} onClose={() => setBackupToDelete(null)} />
  );

  return (
    <AdminScreen
      title="Boothlight"
      headerAction={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      }
      primaryAction={renderPrimaryAction()}
      secondaryAction={
        isClosing && <Button variant="text" label="Reopen event" onPress={reopenEvent} />
      }
      dialog={kioskStartDialog ?? deleteBackupDialog}
      hasColumns={event !== null}
    >
      <Notices onDeleteBackup={setBackupToDelete} />
      {event === null ? (
        <>
          <EmptyState
            illustration={<BoothIllustration />}
            title="No event yet, create one"
            message="Name today's market, pick a reward and stand this device on your table."
          />
          <HomeLinks event={null} />
        </>
      ) : (
        <Columns
          left={
            <>
              <EventSummary event={event} onEdit={() => navigation.navigate("EventSetup")} />
              <SignUpChart />
            </>
          }
          right={<HomeLinks event={event} />}
        />
      )}
    </AdminScreen>
  );
}
