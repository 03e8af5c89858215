import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns a style that pads each side by its safe area inset plus `padding`. */
export function useSafeAreaPadding(padding = 0) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: top + padding,
    paddingRight: right + padding,
    paddingBottom: bottom + padding,
    paddingLeft: left + padding,
  };
}
