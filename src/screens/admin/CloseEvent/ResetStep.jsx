import { useRef, useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Banner from "../../../components/molecules/Banner/Banner";
import Columns from "../../../components/molecules/Columns/Columns";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { EXPORT_RETENTION_DAYS } from "../../../store/exportActions";
import { selectLeadCounts } from "../../../store/selectors";
import ActionDialog from "../../shared/ActionDialog";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useCsvShare } from "../../shared/useCsvShare";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import MailingListRow from "../MailingListRow";
import StepScreen from "./StepScreen";

export default function ResetStep({ onShowResults }) {
  const { closeAndReset } = useActions();
  const { formatCount } = useDeviceFormat();
  const { leadCount, consentCount } = useStoreState(selectLeadCounts);
  const { shareExport, shareError, isSharing } = useCsvShare();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const scrollRef = useRef(null);
  const deletedData =
    leadCount === 0
      ? "any unfinished sign-up"
      : `${formatCount(leadCount, "lead")}, with notes and drawing winners`;

  const dialog = isDialogOpen && (
    <ActionDialog
      icon="trash-outline"
      tone="error"
      title="Close and reset this event?"
      message={`This deletes ${deletedData}. Your results, wheel, payment handles and settings are kept. The exported copy stays on this device for up to ${EXPORT_RETENTION_DAYS} days.`}
      confirmLabel="Delete leads and reset"
      action={closeAndReset}
      onDismiss={() => setIsDialogOpen(false)}
    />
  );

  return (
    <StepScreen
      step="reset"
      error={isSharing ? null : shareError}
      primaryAction={
        <Button icon="flag" label="Close and Reset" onPress={() => setIsDialogOpen(true)} />
      }
      secondaryAction={<Button variant="text" label="Back to results" onPress={onShowResults} />}
      dialog={dialog}
      scrollRef={scrollRef}
    >
      <Columns
        left={
          <>
            <Banner
              tone="success"
              title="You have your CSV"
              message="Reset when you're ready. Your next event starts at ticket #1."
            />
            {consentCount > 0 && (
              <RowGroup title="Last chance before you reset">
                <MailingListRow shareExport={shareExport} />
              </RowGroup>
            )}
          </>
        }
        right={
          <RowGroup title="What a reset does">
            <ListRow
              leading={<IconTile icon="trash-outline" tone="error" />}
              title="Deletes guest details"
              subtitle="Every email, name, note and drawing winner"
            />
            <ListRow
              icon="bar-chart-outline"
              title="Keeps your results"
              subtitle="The survey and counts go to Past Events"
            />
            <ListRow
              icon="settings-outline"
              title="Keeps your setup"
              subtitle="The wheel, payment handles and settings"
            />
          </RowGroup>
        }
      />
    </StepScreen>
  );
}
