import Drawing from "../screens/admin/Drawing";
import LeadDetail from "../screens/admin/LeadDetail";
import LeadEditor from "../screens/admin/LeadEditor";
import Leads from "../screens/admin/Leads";

export const leadRoutes = { Leads, LeadDetail, LeadEditor, Drawing };
