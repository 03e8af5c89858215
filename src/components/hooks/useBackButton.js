import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While mounted, Android's back button calls `onPress`, if given, and does not navigate. */
export function useBackButton(onPress) {
  const handleBackPress = useEffectEvent(() => {
    onPress?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, []);
}
