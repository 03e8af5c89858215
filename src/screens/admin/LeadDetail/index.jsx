import { useLead } from "../useLead";
import DeletedLead from "./DeletedLead";
import ExistingLead from "./ExistingLead";

/** The route parameter `ticket` names the lead. */
export default function LeadDetail({ route }) {
  const { ticket } = route.params;
  const lead = useLead(ticket);
  return lead === null ? <DeletedLead ticket={ticket} /> : <ExistingLead lead={lead} />;
}
