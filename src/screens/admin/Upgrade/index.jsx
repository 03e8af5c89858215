import { useRef } from "react";
import { View } from "react-native";
import Button from "../../../components/atoms/Button/Button";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import Columns from "../../../components/molecules/Columns/Columns";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { MAX_SLOT_COUNT, MIN_SLOT_COUNT } from "../../../domain/wheel";
import OfferPanel from "./OfferPanel";
import { STATUS_NOTICES } from "./statusNotices";
import { usePurchase } from "./usePurchase";

const BENEFITS = [
  {
    icon: "gift-outline",
    title: "Name every prize",
    subtitle: `From ${MIN_SLOT_COUNT} to ${MAX_SLOT_COUNT} slots`,
  },
  { icon: "options-outline", title: "Set the odds", subtitle: "Keep the big prize rare" },
  { icon: "cube-outline", title: "Track prize stock", subtitle: "Give away only what you brought" },
  { icon: "swap-vertical-outline", title: "Arrange the wheel", subtitle: "In any order you like" },
];

export default function Upgrade({ navigation }) {
  const { isUnlocked, status, buy, restore } = usePurchase();
  const scrollRef = useRef(null);
  const notice = STATUS_NOTICES[status];
  const isBuying = status === "buying";
  const isRestoring = status === "restoring";

  function scrollToNotice() {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  const buyButton = <Button label="Buy" isBusy={isBuying} isDisabled={isRestoring} onPress={buy} />;
  const restoreButton = (
    <Button
      variant="text"
      label="Restore"
      isBusy={isRestoring}
      isDisabled={isBuying}
      onPress={restore}
    />
  );
  // If Wheel Editor is not in the stack, popTo replaces this screen with it.
  const editButton = (
    <Button label="Edit your wheel" onPress={() => navigation.popTo("WheelEditor")} />
  );

  return (
    <AdminScreen
      title="Upgrade"
      onBack={navigation.goBack}
      primaryAction={isUnlocked ? editButton : buyButton}
      secondaryAction={!isUnlocked && restoreButton}
      scrollRef={scrollRef}
      hasColumns
    >
      <Columns
        left={<OfferPanel hasConfetti={status === "success"} />}
        right={
          <>
            <RowGroup>
              {BENEFITS.map((benefit) => (
                <ListRow key={benefit.title} {...benefit} />
              ))}
            </RowGroup>
            {notice && (
              <View onLayout={scrollToNotice}>
                <Banner {...notice} />
              </View>
            )}
          </>
        }
      />
    </AdminScreen>
  );
}
