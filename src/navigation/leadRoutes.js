import Leads from "../screens/admin/Leads";

export const leadRoutes = { Leads };
