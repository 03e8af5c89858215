import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

/** Levels run from 0 to 1. */
export const brightness = {
  getLevel: () => Brightness.getBrightnessAsync(),
  setLevel: (level) => Brightness.setBrightnessAsync(level),
  // Android overrides the brightness per window and must drop the override. iOS has no override.
  restoreLevel: (level) =>
    Platform.OS === "android"
      ? Brightness.restoreSystemBrightnessAsync()
      : Brightness.setBrightnessAsync(level),
};
