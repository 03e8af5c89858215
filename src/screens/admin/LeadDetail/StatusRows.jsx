import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { useActions, useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import ConsentRow from "./ConsentRow";
import StoredSwitchRow from "./StoredSwitchRow";

function DrawingRow({ lead }) {
  const { formatDateTime } = useDeviceFormat();
  const win = useStoreState((state) => state.drawingWins.find(({ leadId }) => leadId === lead.id));
  return win ? (
    <ListRow
      icon="trophy-outline"
      title="Drawing winner"
      subtitle={`Drawn ${formatDateTime(win.drawnAt)}`}
    />
  ) : (
    <ListRow icon="ticket-outline" title="In the drawing" subtitle="Not drawn yet" />
  );
}

export default function StatusRows({ lead, onWithdrawConsent }) {
  const { setLeadBuyer, setPrizeHandedOut } = useActions();
  const hasPrize = lead.reward === "spin";

  return (
    <RowGroup>
      <StoredSwitchRow
        icon="bag-check-outline"
        title="Buyer"
        subtitle="Bought something at this event"
        value={lead.isBuyer}
        onSave={(isBuyer) => setLeadBuyer(lead.ticket, isBuyer)}
      />
      <ConsentRow lead={lead} onWithdraw={onWithdrawConsent} />
      {hasPrize ? (
        <ListRow icon="gift-outline" title={lead.prizeWon} subtitle="Won on the wheel" />
      ) : (
        <DrawingRow lead={lead} />
      )}
      {hasPrize && (
        <StoredSwitchRow
          icon="checkmark-done-outline"
          title="Prize handed out"
          value={lead.isPrizeHandedOut}
          onSave={(isHandedOut) => setPrizeHandedOut(lead.ticket, isHandedOut)}
        />
      )}
    </RowGroup>
  );
}
