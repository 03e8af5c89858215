import Banner from "../../components/molecules/Banner/Banner";
import { getPageTicketRange } from "../../domain/leadPages";
import { useStoreState } from "../shared/AppProvider";

/** Names the tickets of the unreadable lead pages. It renders nothing if there are none. */
export default function MissingLeadsBanner() {
  const pageIndexes = useStoreState((state) => state.unreadablePageIndexes);
  if (pageIndexes.length === 0) {
    return null;
  }
  const ranges = pageIndexes
    .map(getPageTicketRange)
    .map(({ firstTicket, lastTicket }) => `#${firstTicket} to #${lastTicket}`);
  return (
    <Banner
      tone="error"
      title={`Tickets ${ranges.join(", ")} can't be read`}
      message="They are missing from your lists and exports. Your other leads are safe."
    />
  );
}
