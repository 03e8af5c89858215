import { useRef, useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import Columns from "../../../components/molecules/Columns/Columns";
import Dialog from "../../../components/molecules/Dialog/Dialog";
import { MAX_SLOT_COUNT } from "../../../domain/wheel";
import { selectAvailableSlots } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";
import SlotList from "./SlotList";
import { useSlotMove } from "./useSlotMove";
import { useTestSpin } from "./useTestSpin";
import WheelPreview from "./WheelPreview";

export default function WheelEditor({ navigation }) {
  const isUnlocked = useStoreState((state) => state.settings.proUnlocked);
  const isFull = useStoreState((state) => state.wheelSlots.length >= MAX_SLOT_COUNT);
  const availableSlots = useStoreState(selectAvailableSlots);
  const [isFullDialogOpen, setIsFullDialogOpen] = useState(false);
  const scrollRef = useRef(null);
  const { rotation, isSpinning, resultLabel, startTestSpin } = useTestSpin(availableSlots);
  const { moveSlot, moveError } = useSlotMove({ onFailure: scrollToTop });

  function scrollToTop() {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function handleAdd() {
    if (isFull) {
      setIsFullDialogOpen(true);
    } else {
      navigation.navigate("SlotEditor");
    }
  }

  function handleTestSpin() {
    scrollToTop();
    startTestSpin();
  }

  const upgradeButton = (
    <Button
      icon="sparkles"
      label="Upgrade to edit"
      onPress={() => navigation.navigate("Upgrade")}
    />
  );
  const testSpinButton = (
    <Button
      variant={isUnlocked ? "outline" : "text"}
      icon="play"
      label="Test spin"
      isDisabled={isSpinning}
      onPress={handleTestSpin}
    />
  );
  const fullDialog = isFullDialogOpen && (
    <Dialog
      icon="aperture-outline"
      title="Your wheel is full"
      message={`It holds up to ${MAX_SLOT_COUNT} slots. Delete one to make room for another.`}
      dismissLabel="Got it"
      onDismiss={() => setIsFullDialogOpen(false)}
    />
  );

  return (
    <AdminScreen
      title="Wheel Editor"
      onBack={navigation.goBack}
      headerAction={isUnlocked && <IconButton icon="add" label="Add slot" onPress={handleAdd} />}
      primaryAction={isUnlocked ? testSpinButton : upgradeButton}
      secondaryAction={!isUnlocked && testSpinButton}
      dialog={fullDialog}
      scrollRef={scrollRef}
      hasColumns
    >
      {moveError && <Banner tone="error" title={moveError} />}
      <Columns
        left={<WheelPreview slots={availableSlots} rotation={rotation} resultLabel={resultLabel} />}
        right={
          <SlotList
            isEditable={isUnlocked}
            onEdit={(slot) => navigation.navigate("SlotEditor", { slotId: slot.id })}
            onMove={moveSlot}
          />
        }
      />
    </AdminScreen>
  );
}
