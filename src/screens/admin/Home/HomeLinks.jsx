import { useNavigation } from "@react-navigation/native";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { sumProfitCents } from "../../../domain/pastEvents";
import { selectLeadCounts } from "../../../store/selectors";
import { useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { usePastEvents } from "../results/usePastEvents";

function useDrawingSubtitle() {
  const { formatCount } = useDeviceFormat();
  const { drawingEntryCount } = useStoreState(selectLeadCounts);
  const winCount = useStoreState((state) => state.drawingWins.length);
  if (drawingEntryCount === 0) {
    return "No entries yet";
  }
  const winners = winCount === 0 ? "no winner yet" : formatCount(winCount, "winner");
  return `${formatCount(drawingEntryCount, "entry", "entries")}, ${winners}`;
}

function usePastEventsSubtitle() {
  const { formatCount, formatMoney } = useDeviceFormat();
  const pastEvents = usePastEvents();
  if (pastEvents.length === 0) {
    return "See which events pay";
  }
  const profitCents = sumProfitCents(pastEvents);
  const result = `${formatMoney(Math.abs(profitCents))} ${profitCents < 0 ? "loss" : "profit"}`;
  return `${formatCount(pastEvents.length, "event")}, ${result}`;
}

export default function HomeLinks({ event }) {
  const navigation = useNavigation();
  const eventLinks = [
    {
      route: "Leads",
      icon: "people-outline",
      title: "Leads",
      subtitle: "Search, tag buyers, add notes",
    },
    { route: "Drawing", icon: "trophy-outline", title: "Drawing", subtitle: useDrawingSubtitle() },
    {
      route: "CloseEvent",
      icon: "flag-outline",
      title: "Close Event",
      subtitle: "Work out profit and export",
    },
  ];
  const pastEventsLink = {
    route: "PastEvents",
    icon: "bar-chart-outline",
    title: "Past Events",
    subtitle: usePastEventsSubtitle(),
  };
  const links = event === null ? [pastEventsLink] : [...eventLinks, pastEventsLink];

  return (
    <RowGroup>
      {links.map(({ route, ...rowProps }) => (
        <ListRow key={route} {...rowProps} onPress={() => navigation.navigate(route)} />
      ))}
    </RowGroup>
  );
}
