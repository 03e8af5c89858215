import Branding from "../screens/admin/Branding";
import ChangePin from "../screens/admin/ChangePin";
import CloseEvent from "../screens/admin/CloseEvent";
import Drawing from "../screens/admin/Drawing";
import EventSetup from "../screens/admin/EventSetup";
import HandleEditor from "../screens/admin/HandleEditor";
import Home from "../screens/admin/Home";
import LeadDetail from "../screens/admin/LeadDetail";
import LeadEditor from "../screens/admin/LeadEditor";
import Leads from "../screens/admin/Leads";
import LockGuide from "../screens/admin/LockGuide";
import PastEventDetail from "../screens/admin/PastEventDetail";
import PastEvents from "../screens/admin/PastEvents";
import PaymentHandles from "../screens/admin/PaymentHandles";
import Settings from "../screens/admin/Settings";
import SlotEditor from "../screens/admin/SlotEditor";
import Upgrade from "../screens/admin/Upgrade";
import WheelEditor from "../screens/admin/WheelEditor";
import Attract from "../screens/guest/Attract";
import KioskForm from "../screens/guest/KioskForm";
import Reward from "../screens/guest/Reward";

// The first route of each group is its initial route.
export const guestRoutes = { KioskForm, Reward, Attract };

export const adminRoutes = {
  Home,
  EventSetup,
  Leads,
  LeadDetail,
  LeadEditor,
  Drawing,
  CloseEvent,
  PastEvents,
  PastEventDetail,
  Settings,
  Branding,
  PaymentHandles,
  HandleEditor,
  WheelEditor,
  SlotEditor,
  ChangePin,
  LockGuide,
  Upgrade,
};
