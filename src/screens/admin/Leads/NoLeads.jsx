import Ticket from "../../../components/atoms/Ticket/Ticket";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { selectCurrentEvent, selectHasMissingLeads } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";

const TICKET_WIDTH = 200;

export default function NoLeads() {
  const hasMissingLeads = useStoreState(selectHasMissingLeads);
  const nextTicket = useStoreState((state) => selectCurrentEvent(state)?.nextTicket ?? 1);
  return (
    <EmptyState
      illustration={
        <Ticket label="Next ticket" ticket={nextTicket} width={TICKET_WIDTH} isTilted />
      }
      title={hasMissingLeads ? "No leads to show" : "No leads yet"}
      message="Start the kiosk, and every guest who signs up will be listed here."
    />
  );
}
