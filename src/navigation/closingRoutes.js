import CloseEvent from "../screens/admin/CloseEvent";
import PastEventDetail from "../screens/admin/PastEventDetail";
import PastEvents from "../screens/admin/PastEvents";

export const closingRoutes = { CloseEvent, PastEvents, PastEventDetail };
