import { useState } from "react";
import { View } from "react-native";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import PrizeWheel from "./PrizeWheel";
import { styles } from "./styles";

/** A `PrizeWheel` as large as the flex space that its siblings leave. */
export default function FittedWheel(props) {
  const { width: windowWidth } = useWindowLayout();
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setSize(Math.min(layout.width, layout.height));
  }

  return (
    <View onLayout={handleLayout} style={[styles.fittedFrame, { maxHeight: windowWidth }]}>
      <View style={[styles.fittedWheel, !size && styles.unmeasured]}>
        <PrizeWheel size={size || windowWidth} {...props} />
      </View>
    </View>
  );
}
