import { useRef, useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import Columns from "../../../components/molecules/Columns/Columns";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import {
  selectCurrentSurvey,
  selectHasMissingLeads,
  selectIsExportConfirmed,
  selectLeadCounts,
} from "../../../store/selectors";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useCsvShare } from "../../shared/useCsvShare";
import MailingListRow from "../MailingListRow";
import MissingLeadsBanner from "../MissingLeadsBanner";
import CostBreakdown from "../results/CostBreakdown";
import ResultSummary from "../results/ResultSummary";
import ExportConfirmationDialog from "./ExportConfirmationDialog";
import ResetUnavailableBanner from "./ResetUnavailableBanner";
import ResetWithoutExportDialog from "./ResetWithoutExportDialog";
import StepScreen from "./StepScreen";

export default function ResultsStep({ onEditSurvey, onContinue }) {
  const { exportEventCsv } = useActions();
  const survey = useStoreState(selectCurrentSurvey);
  const { leadCount, buyerCount } = useStoreState(selectLeadCounts);
  const hasMissingLeads = useStoreState(selectHasMissingLeads);
  const isExportConfirmed = useStoreState(selectIsExportConfirmed);
  const { shareExport, shareError, isSharing } = useCsvShare();
  const [dialogName, setDialogName] = useState(null);
  const scrollRef = useRef(null);

  async function handleExport() {
    const didOpenShareSheet = await shareExport(exportEventCsv);
    if (didOpenShareSheet && !hasMissingLeads) {
      setDialogName("exportConfirmation");
    }
  }

  const closeDialog = () => setDialogName(null);
  const dialogs = {
    exportConfirmation: (
      <ExportConfirmationDialog onConfirmed={onContinue} onDismiss={closeDialog} />
    ),
    resetWithoutExport: <ResetWithoutExportDialog onDismiss={closeDialog} />,
  };

  return (
    <StepScreen
      step="results"
      error={isSharing ? null : shareError}
      primaryAction={
        isExportConfirmed ? (
          <Button label="Continue to reset" onPress={onContinue} />
        ) : (
          <Button
            icon="share-outline"
            label="Export CSV"
            isBusy={isSharing}
            onPress={handleExport}
          />
        )
      }
      secondaryAction={
        isExportConfirmed ? (
          <Button
            variant="text"
            label="Export CSV again"
            isBusy={isSharing}
            onPress={handleExport}
          />
        ) : (
          <Button
            variant="text"
            label="Reset without export"
            onPress={() => setDialogName("resetWithoutExport")}
          />
        )
      }
      dialog={dialogs[dialogName]}
      scrollRef={scrollRef}
    >
      <MissingLeadsBanner />
      {hasMissingLeads && <ResetUnavailableBanner />}
      <Columns
        left={
          <>
            <ResultSummary survey={survey} leadCount={leadCount} buyerCount={buyerCount} />
            <CostBreakdown survey={survey} />
          </>
        }
        right={
          <RowGroup>
            <MailingListRow shareExport={shareExport} />
            <ListRow
              icon="create-outline"
              title="Edit survey"
              subtitle="Change the rating or the amounts"
              onPress={onEditSurvey}
            />
          </RowGroup>
        }
      />
    </StepScreen>
  );
}
