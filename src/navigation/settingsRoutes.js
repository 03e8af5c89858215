import ChangePin from "../screens/admin/ChangePin";
import LockGuide from "../screens/admin/LockGuide";
import Settings from "../screens/admin/Settings";

export const settingsRoutes = {
  Settings,
  ChangePin,
  LockGuide,
};
