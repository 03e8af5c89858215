import SlotEditor from "../screens/admin/SlotEditor";
import Upgrade from "../screens/admin/Upgrade";
import WheelEditor from "../screens/admin/WheelEditor";

export const wheelRoutes = { WheelEditor, SlotEditor, Upgrade };
