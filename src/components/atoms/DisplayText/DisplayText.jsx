import { fonts } from "../../../theme/tokens";
import AppText from "../AppText/AppText";

/** Large text whose `size` the caller derives from the window, so it ignores the font scale. */
export default function DisplayText({ size, weight = "extraBold", style, ...props }) {
  const isHeadline = weight === "extraBold";
  const sizeStyle = {
    fontFamily: fonts[weight],
    fontSize: size,
    lineHeight: Math.ceil(size * (isHeadline ? 1.2 : 1.35)),
    letterSpacing: isHeadline ? size * -0.025 : 0,
  };
  return <AppText color="onKiosk" allowFontScaling={false} {...props} style={[sizeStyle, style]} />;
}
