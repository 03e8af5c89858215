import { useEffect, useRef, useState } from "react";
import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import Columns from "../../../components/molecules/Columns/Columns";
import { selectCurrentEvent } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";
import { useCsvShare } from "../../shared/useCsvShare";
import { useScrollToError } from "../../shared/useScrollToError";
import CostBreakdown from "../results/CostBreakdown";
import ResultSummary from "../results/ResultSummary";
import { usePastEvents } from "../results/usePastEvents";
import CachedExportRow from "./CachedExportRow";
import DeleteEventDialog from "./DeleteEventDialog";
import EventFacts from "./EventFacts";
import EventHeading from "./EventHeading";

/** Shows the closed event that the route parameter `eventId` names. */
export default function PastEventDetail({ navigation, route }) {
  const event = usePastEvents().find(({ id }) => id === route.params.eventId);
  const hasCurrentEvent = useStoreState((state) => selectCurrentEvent(state) !== null);
  const { shareExport, shareError, isSharing } = useCsvShare();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const scrollRef = useRef(null);
  const error = isSharing ? null : shareError;
  const isDeleted = event === undefined;
  useScrollToError(scrollRef, error);

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  // The screen stays mounted during the transition to Past Events.
  if (isDeleted) {
    return <AdminScreen title="Past Event" onBack={navigation.goBack} />;
  }

  // Event Setup goes back when it has saved, and the new event is on Home.
  function handleRepeat() {
    const [homeRoute] = navigation.getState().routes;
    const setupRoute = { name: "EventSetup", params: { repeatEventId: event.id } };
    navigation.reset({ index: 1, routes: [homeRoute, setupRoute] });
  }

  const { survey, leadCount, buyerCount } = event;
  const results = survey ? (
    <>
      <ResultSummary survey={survey} leadCount={leadCount} buyerCount={buyerCount} />
      <CostBreakdown survey={survey} />
    </>
  ) : (
    <Banner
      tone="primary"
      title="No survey was saved"
      message="This event doesn't count toward your profit or averages."
    />
  );

  return (
    <AdminScreen
      title="Past Event"
      onBack={navigation.goBack}
      headerAction={
        <IconButton
          icon="trash-outline"
          color="error"
          label="Delete event"
          onPress={() => setIsDialogOpen(true)}
        />
      }
      primaryAction={
        <Button
          icon="repeat"
          label="Repeat this event"
          isDisabled={hasCurrentEvent}
          onPress={handleRepeat}
        />
      }
      secondaryAction={
        hasCurrentEvent && (
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            Close your current event before you repeat this one.
          </AppText>
        )
      }
      dialog={
        isDialogOpen && <DeleteEventDialog event={event} onDismiss={() => setIsDialogOpen(false)} />
      }
      scrollRef={scrollRef}
      hasColumns
    >
      {error && <Banner tone="error" title={error} />}
      <EventHeading event={event} />
      <Columns
        left={results}
        right={
          <>
            <CachedExportRow event={event} shareExport={shareExport} />
            <EventFacts event={event} />
          </>
        }
      />
    </AdminScreen>
  );
}
