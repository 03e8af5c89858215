import { findLeadByTicket } from "../../domain/leadPages";
import { useStoreState } from "../shared/AppProvider";

/** Returns the current event's lead with `ticket`, or null once it is deleted. */
export function useLead(ticket) {
  return useStoreState((state) => findLeadByTicket(state.leadPages, ticket));
}
