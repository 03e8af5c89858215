import EventSetup from "../screens/admin/EventSetup";
import Home from "../screens/admin/Home";
import Attract from "../screens/guest/Attract";
import KioskForm from "../screens/guest/KioskForm";
import Reward from "../screens/guest/Reward";
import { closingRoutes } from "./closingRoutes";
import { leadRoutes } from "./leadRoutes";
import { settingsRoutes } from "./settingsRoutes";
import { wheelRoutes } from "./wheelRoutes";

// The first route of each group is its initial route.
export const guestRoutes = { KioskForm, Reward, Attract };

export const adminRoutes = {
  Home,
  EventSetup,
  ...leadRoutes,
  ...closingRoutes,
  ...settingsRoutes,
  ...wheelRoutes,
};
