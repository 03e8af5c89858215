import { StyleSheet } from "react-native";
import { fonts } from "../../../theme/tokens";

export const styles = StyleSheet.create({
  labelFrame: { position: "absolute", justifyContent: "center" },
  label: { fontFamily: fonts.extraBold, textAlign: "right" },
  fittedFrame: { flex: 1, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  fittedWheel: { position: "absolute" },
  unmeasured: { opacity: 0 },
});
