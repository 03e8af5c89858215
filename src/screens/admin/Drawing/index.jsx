import { useRef, useState } from "react";
import Button from "../../../components/atoms/Button/Button";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import Columns from "../../../components/molecules/Columns/Columns";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import SwitchRow from "../../../components/molecules/SwitchRow/SwitchRow";
import GuestTheme from "../../shared/GuestTheme";
import { useSuccessFeedback } from "../../shared/useSuccessFeedback";
import MissingLeadsBanner from "../MissingLeadsBanner";
import EarlierWinners from "./EarlierWinners";
import NoEntries from "./NoEntries";
import ResultCard from "./ResultCard";
import { useDrawing } from "./useDrawing";

const BUTTON_PROPS_BY_STATUS = {
  ready: { label: "Draw a winner", icon: "trophy" },
  rolling: { label: "Drawing…", isBusy: true },
  winner: { label: "Redraw", icon: "shuffle" },
  exhausted: { label: "Redraw", icon: "shuffle", isDisabled: true },
};

export default function Drawing({ navigation }) {
  const drawing = useDrawing();
  const { status, winningLead } = drawing;
  const [isEmailHidden, setIsEmailHidden] = useState(false);
  const scrollRef = useRef(null);
  useSuccessFeedback(drawing.isNewWinner && `The winning ticket is #${winningLead.ticket}.`);

  function handleDraw() {
    scrollRef.current.scrollTo({ y: 0 });
    drawing.drawNextWinner();
  }

  function openLead({ ticket }) {
    navigation.navigate("LeadDetail", { ticket });
  }

  if (status === "empty") {
    return (
      <AdminScreen title="Drawing" onBack={navigation.goBack}>
        <MissingLeadsBanner />
        <NoEntries />
      </AdminScreen>
    );
  }

  return (
    <AdminScreen
      title="Drawing"
      onBack={navigation.goBack}
      primaryAction={<Button {...BUTTON_PROPS_BY_STATUS[status]} onPress={handleDraw} />}
      scrollRef={scrollRef}
      hasColumns
    >
      {drawing.error && <Banner tone="error" title="No winner was drawn" message={drawing.error} />}
      <MissingLeadsBanner />
      <Columns
        left={
          <GuestTheme>
            <ResultCard drawing={drawing} isEmailHidden={isEmailHidden} />
          </GuestTheme>
        }
        right={
          <>
            <RowGroup>
              <SwitchRow
                icon="eye-off-outline"
                title="Hide email"
                subtitle="For showing this to a crowd"
                value={isEmailHidden}
                onChange={setIsEmailHidden}
              />
              {status === "winner" && !isEmailHidden && (
                <ListRow
                  icon="person-outline"
                  title="Winner's details"
                  subtitle={winningLead.name}
                  onPress={() => openLead(winningLead)}
                />
              )}
            </RowGroup>
            <EarlierWinners
              winners={drawing.earlierWinners}
              isEmailHidden={isEmailHidden}
              onOpenLead={openLead}
            />
          </>
        }
      />
    </AdminScreen>
  );
}
