import Settings from "../screens/admin/Settings";

export const settingsRoutes = { Settings };
