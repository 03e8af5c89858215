import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import BrowserApp from "./browser/BrowserApp";
import PhoneApp from "./PhoneApp";

registerRootComponent(Platform.OS === "web" ? BrowserApp : PhoneApp);
