import { View } from "react-native";
import { Circle, Ellipse, Path, Rect, Svg } from "react-native-svg";
import { useColors } from "../../../theme/ThemeProvider";
import { useWindowLayout } from "../../../theme/useWindowLayout";

const AWNING_STRIPE_PATHS = Array.from({ length: 6 }, (_, index) => {
  const topX = 34 + index * 22;
  const bottomX = 16 + index * 28;
  return `M${topX} 4h22L${bottomX + 28} 42a14 12 0 0 1 -28 0Z`;
});

export default function BoothIllustration() {
  const colors = useColors();
  const { height: windowHeight } = useWindowLayout();
  const height = windowHeight * 0.2;

  return (
    <View aria-hidden>
      <Svg width={height * 1.25} height={height} viewBox="0 0 200 160">
        <Ellipse cx={100} cy={148} rx={94} ry={7} fill={colors.divider} />
        <Path d="M29 44V148M171 44V148" stroke={colors.outline} strokeWidth={5} />
        {AWNING_STRIPE_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={index % 2 === 0 ? colors.kioskGradientCenter : colors.kioskCaption}
          />
        ))}
        <Rect x={38} y={108} width={124} height={37} rx={4} fill={colors.wheelOutline} />
        <Rect x={85} y={64} width={30} height={40} rx={4} fill={colors.wheelRim} />
        <Circle cx={100} cy={83} r={9.5} fill={colors.kioskAccent} />
        <Rect x={23} y={103} width={154} height={9} rx={4} fill={colors.onSurface} />
      </Svg>
    </View>
  );
}
