import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import PinSetup from "../screens/admin/PinSetup";
import { useStoreState } from "../screens/shared/AppProvider";
import GuestTheme from "../screens/shared/GuestTheme";
import { useColors } from "../theme/ThemeProvider";
import { adminRoutes, guestRoutes } from "./routes";
import { useKioskResume } from "./useKioskResume";

const Stack = createNativeStackNavigator();

const GUEST_SCREEN_OPTIONS = {
  gestureEnabled: false,
  animation: "none",
  autoHideHomeIndicator: true,
};

function renderScreens(routes) {
  return Object.entries(routes).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

/** Registers one route group at a time, so no navigation can lead a guest to an admin screen. */
function renderRouteGroup({ hasPin, isKioskLocked }) {
  if (!hasPin) {
    return renderScreens({ PinSetup });
  }
  if (!isKioskLocked) {
    return renderScreens(adminRoutes);
  }
  return (
    <Stack.Group
      screenOptions={GUEST_SCREEN_OPTIONS}
      screenLayout={({ children }) => <GuestTheme>{children}</GuestTheme>}
    >
      {renderScreens(guestRoutes)}
    </Stack.Group>
  );
}

export default function AppNavigator() {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef();
  const hasPin = useStoreState((state) => state.settings.pinHash !== null);
  const isKioskLocked = useStoreState((state) => state.kiosk.isLocked);
  const background = isKioskLocked ? colors.black : colors.background;
  useKioskResume(navigationRef);

  // The root view shows behind the screens while the device rotates.
  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {renderRouteGroup({ hasPin, isKioskLocked })}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
