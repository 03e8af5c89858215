import TicketBadge from "../../../components/atoms/TicketBadge/TicketBadge";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { selectHasMissingLeads } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";

function WinnerRow({ win, lead, isEmailHidden, onOpenLead }) {
  const { formatDateTime } = useDeviceFormat();
  const hasMissingLeads = useStoreState(selectHasMissingLeads);
  const subtitle = `Drawn ${formatDateTime(win.drawnAt)}`;
  const rowProps = { leading: <TicketBadge ticket={lead?.ticket ?? "?"} />, subtitle };

  if (lead === null) {
    return <ListRow {...rowProps} title={hasMissingLeads ? "Missing lead" : "Deleted lead"} />;
  }
  // Not a button, because Lead Detail would show the email.
  if (isEmailHidden) {
    return <ListRow {...rowProps} title="Email hidden" />;
  }
  return (
    <ListRow
      {...rowProps}
      title={lead.email}
      titleLineCount={1}
      label={`Ticket #${lead.ticket}, ${lead.email}, ${subtitle}`}
      onPress={() => onOpenLead(lead)}
    />
  );
}

/** Each of `winners` is `{ win, lead }`. It renders nothing if there are none. */
export default function EarlierWinners({ winners, ...rowProps }) {
  if (winners.length === 0) {
    return null;
  }
  return (
    <RowGroup title="Earlier winners">
      {winners.map((winner) => (
        <WinnerRow key={winner.win.id} {...winner} {...rowProps} />
      ))}
    </RowGroup>
  );
}
