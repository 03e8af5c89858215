import { useWindowDimensions } from "react-native";
import { sizes } from "./tokens";

const SHORT_WINDOW_HEIGHT = 500;
const TALL_WINDOW_HEIGHT = 760;
const LARGE_FONT_SCALE = 1.3;
const REFERENCE_PHONE_WIDTH = 390;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    /** Controls that share a row at the default font scale need a row each. */
    hasLargeText: fontScale > LARGE_FONT_SCALE,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= sizes.tabletBreakpoint,
    /** A landscape window with room for two columns of text at the current font scale. */
    isWide: width > height && width / Math.max(fontScale, 1) >= sizes.tabletBreakpoint,
    /** A phone in landscape. */
    isShort: height < SHORT_WINDOW_HEIGHT,
    isTall: height >= TALL_WINDOW_HEIGHT,
    /** The factor by which guest text grows with the window: 1 on a phone, about 1.6 on a tablet. */
    guestScale: (Math.min(width, height) / REFERENCE_PHONE_WIDTH) ** 0.65,
  };
}
