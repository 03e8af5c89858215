import { useState } from "react";
import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import KioskPanel from "../../../components/molecules/KioskPanel/KioskPanel";
import PrizeWheel from "../../../components/molecules/PrizeWheel/PrizeWheel";
import { getSliceCenterDegrees } from "../../../domain/wheelGeometry";
import GuestTheme from "../../shared/GuestTheme";
import { useSlotFormat } from "../useSlotFormat";
import { styles } from "./styles";

// A label is horizontal when its slice points right.
const HORIZONTAL_LABEL_DEGREES = 90;
// The panel width at which `scale` is 1.
const REFERENCE_WIDTH = 358;

/** A cropped wheel that shows the slice of `slot`, one of `slots`, beside its chance. */
export default function SlicePreview({ slot, slots }) {
  const { formatChance } = useSlotFormat();
  const [scale, setScale] = useState(1);
  // The edited slot keeps its slice while out of stock, so that its label can still be previewed.
  const drawnSlots = slots.filter((other) => other === slot || other.sliceIndex !== null);
  const sliceDegrees = getSliceCenterDegrees(drawnSlots.indexOf(slot), drawnSlots.length);
  const rotation = useDerivedValue(() => HORIZONTAL_LABEL_DEGREES - sliceDegrees);
  const wheelSize = 380 * scale;
  const caption = slot.sliceIndex === null ? "Out of stock" : "of all spins";

  return (
    <GuestTheme>
      <KioskPanel
        accessible
        aria-label={`${formatChance(slot)} ${caption}`}
        onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / REFERENCE_WIDTH)}
        style={[styles.panel, { height: 156 * scale }]}
      >
        <View style={{ marginLeft: -wheelSize / 2 }}>
          <PrizeWheel size={wheelSize} slots={drawnSlots} rotation={rotation} />
        </View>
        <View style={styles.chance}>
          <DisplayText size={40 * scale} align="center">
            {formatChance(slot)}
          </DisplayText>
          <DisplayText size={14 * scale} weight="bold" color="kioskCaption" align="center">
            {caption}
          </DisplayText>
        </View>
      </KioskPanel>
    </GuestTheme>
  );
}
