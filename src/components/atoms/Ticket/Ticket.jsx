import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useColors } from "../../../theme/ThemeProvider";
import DisplayText from "../DisplayText/DisplayText";
import { styles } from "./styles";

const VIEW_WIDTH = 230;
const VIEW_HEIGHT = 100;
const OUTLINE_PATH =
  "M12 0H218Q230 0 230 12V39A11 11 0 0 0 230 61V88Q230 100 218 100H12Q0 100 0 88V61A11 11 0 0 0 0 39V12Q0 0 12 0Z";
const PERFORATION_PATH = "M29 10V92M201 10V92";

export default function Ticket({ label, ticket, width, isTilted = false }) {
  const colors = useColors();
  const scale = width / VIEW_WIDTH;
  const size = { width, height: VIEW_HEIGHT * scale };
  const number = `#${ticket}`;
  const numberSize = Math.min(54, 220 / number.length) * scale;

  return (
    <View accessible style={[styles.ticket, size, isTilted && styles.tilted]}>
      <Svg {...size} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} style={StyleSheet.absoluteFill}>
        <Path d={OUTLINE_PATH} fill={colors.kioskAccent} />
        <Path
          d={PERFORATION_PATH}
          stroke={colors.onKioskAccent}
          strokeOpacity={0.35}
          strokeWidth={1.4}
          strokeDasharray="2.5 4"
        />
      </Svg>
      <DisplayText size={Math.max(12 * scale, 11)} weight="bold" color="onKioskAccent">
        {label}
      </DisplayText>
      <DisplayText size={numberSize} color="onKioskAccent" style={{ marginTop: -6 * scale }}>
        {number}
      </DisplayText>
    </View>
  );
}
