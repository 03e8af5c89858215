import { StyleSheet } from "react-native";
import { useColors } from "./ThemeProvider";

/** Returns a hook that gives the style sheet `buildStyles(colors)` for the current theme. */
export function createStyles(buildStyles) {
  const stylesByColors = new Map();

  function getStyles(colors) {
    if (!stylesByColors.has(colors)) {
      stylesByColors.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return stylesByColors.get(colors);
  }

  return function useStyles() {
    return getStyles(useColors());
  };
}
