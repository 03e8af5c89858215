import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/atoms/Button/Button";
import Ticket from "../../../components/atoms/Ticket/Ticket";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { selectCurrentEvent } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";

const TICKET_WIDTH = 200;

export default function NoEntries() {
  const navigation = useNavigation();
  const isSpinOnly = useStoreState((state) => selectCurrentEvent(state)?.rewardMode === "spin");
  const message = isSpinOnly
    ? "Guests at this event spin the wheel. Change the reward to let them enter a drawing."
    : "Once a guest enters the drawing at the kiosk, you can pick a winner here.";

  return (
    <EmptyState
      illustration={<Ticket label="Winning ticket" ticket="?" width={TICKET_WIDTH} isTilted />}
      title="No entries yet"
      message={message}
    >
      {isSpinOnly && (
        <Button
          variant="outline"
          label="Change the reward"
          onPress={() => navigation.navigate("EventSetup")}
        />
      )}
    </EmptyState>
  );
}
