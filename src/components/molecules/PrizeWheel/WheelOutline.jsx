import { Path } from "react-native-svg";
import { useColors } from "../../../theme/ThemeProvider";
import { buildBulbsPath, buildSlicePaths, DECORATIVE_SLOT_COUNT } from "./geometry";
import WheelLayer from "./WheelLayer";

/** The wheel in thin lines, which lights few pixels. It fills its parent. */
export default function WheelOutline() {
  const colors = useColors();
  return (
    <WheelLayer>
      <Path
        d={buildSlicePaths(DECORATIVE_SLOT_COUNT).join("")}
        fill="none"
        stroke={colors.wheelOutline}
        strokeOpacity={0.7}
        strokeWidth={1.2}
      />
      <Path d={buildBulbsPath(1.3)} fill={colors.kioskAccent} fillOpacity={0.6} />
    </WheelLayer>
  );
}
