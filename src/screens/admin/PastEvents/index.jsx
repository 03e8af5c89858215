import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import Banner from "../../../components/molecules/Banner/Banner";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import { compareProfits } from "../../../domain/pastEvents";
import { spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useActions } from "../../shared/AppProvider";
import { useCsvShare } from "../../shared/useCsvShare";
import { usePastEvents } from "../results/usePastEvents";
import EventCard from "./EventCard";
import { useStyles } from "./styles";
import TotalSummary from "./TotalSummary";

export default function PastEvents({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const { exportPastEvents } = useActions();
  const { shareExport, shareError } = useCsvShare();
  const pastEvents = usePastEvents();

  if (pastEvents.length === 0) {
    return (
      <AdminScreen title="Past Events" onBack={navigation.goBack}>
        <EmptyState
          icon="bar-chart-outline"
          title="No past events yet"
          message="Close an event and its profit shows here, so you can see which venues pay."
        />
      </AdminScreen>
    );
  }

  const comparisons = compareProfits(pastEvents);
  const padding = isTablet ? spacing.xl : spacing.lg;

  return (
    <AdminScreen
      title="Past Events"
      onBack={navigation.goBack}
      headerAction={
        <IconButton
          icon="share-outline"
          label="Export all past events"
          onPress={() => shareExport(exportPastEvents)}
        />
      }
      isScrollable={false}
    >
      {shareError && (
        <View style={{ padding, paddingBottom: 0 }}>
          <Banner tone="error" title={shareError} />
        </View>
      )}
      <FlatList
        data={pastEvents}
        ListHeaderComponent={<TotalSummary pastEvents={pastEvents} />}
        renderItem={({ item: event }) => (
          <EventCard
            event={event}
            comparison={comparisons.get(event.id)}
            rankCount={comparisons.size}
            onPress={() => navigation.navigate("PastEventDetail", { eventId: event.id })}
          />
        )}
        contentContainerStyle={[styles.list, { padding, paddingBottom: padding + insets.bottom }]}
      />
    </AdminScreen>
  );
}
