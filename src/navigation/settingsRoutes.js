import Branding from "../screens/admin/Branding";
import ChangePin from "../screens/admin/ChangePin";
import HandleEditor from "../screens/admin/HandleEditor";
import LockGuide from "../screens/admin/LockGuide";
import PaymentHandles from "../screens/admin/PaymentHandles";
import Settings from "../screens/admin/Settings";

export const settingsRoutes = {
  Settings,
  ChangePin,
  LockGuide,
  PaymentHandles,
  HandleEditor,
  Branding,
};
