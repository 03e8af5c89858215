import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ActivityTracker from "./components/atoms/ActivityTracker/ActivityTracker";
import DoubleTapGuard from "./components/atoms/DoubleTapGuard/DoubleTapGuard";
import AppNavigator from "./navigation/AppNavigator";
import LoadFailure from "./screens/failure/LoadFailure";
import RenderErrorBoundary from "./screens/failure/RenderErrorBoundary";
import KioskSession from "./screens/guest/KioskSession";
import { AppProvider, useActions, useStoreState } from "./screens/shared/AppProvider";
import { useForegroundChange } from "./screens/shared/useForegroundChange";
import { createAppStore } from "./store/createAppStore";
import { fontSources } from "./theme/fontSources";
import { SystemThemeProvider } from "./theme/ThemeProvider";

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
function Startup() {
  const actions = useActions();
  const loadStatus = useStoreState((state) => state.loadStatus);
  const isKioskLocked = useStoreState((state) => state.kiosk.isLocked);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isLoading = loadStatus === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    actions.loadStoredData();
  }, [actions]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  useForegroundChange((isForeground) => {
    if (isForeground) {
      actions.clearExpiredDraft();
      actions.refreshUpgrade();
    } else {
      actions.backUpLeads();
    }
  });

  if (isLoading) {
    return null;
  }
  if (loadStatus !== "ready") {
    return <LoadFailure />;
  }
  return (
    <>
      <RenderErrorBoundary>
        <AppNavigator />
      </RenderErrorBoundary>
      {/* After the navigator: the back button listener that is added last runs first. */}
      {isKioskLocked && <KioskSession />}
    </>
  );
}

export default function App({ services }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppProvider store={store} services={services}>
            <SystemThemeProvider>
              <ActivityTracker>
                <StatusBar style="auto" />
                <DoubleTapGuard>
                  <Startup />
                </DoubleTapGuard>
              </ActivityTracker>
            </SystemThemeProvider>
          </AppProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
