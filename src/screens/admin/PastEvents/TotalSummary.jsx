import AppText from "../../../components/atoms/AppText/AppText";
import { VENUE_TYPES } from "../../../domain/event";
import { rankVenueTypes, sumProfitCents } from "../../../domain/pastEvents";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import ProfitCard from "../results/ProfitCard";

function describeBestVenue(rankedVenues, formatMoney) {
  const { venueType, averageProfitCents } = rankedVenues[0];
  const venues = VENUE_TYPES[venueType]?.pluralLabel ?? venueType;
  const average = `${formatMoney(Math.abs(averageProfitCents))} on average`;
  const isOnlyVenue = rankedVenues.length === 1;

  if (averageProfitCents > 0) {
    return isOnlyVenue ? `${venues} pay you ${average}.` : `${venues} pay you best: ${average}.`;
  }
  if (averageProfitCents < 0) {
    return isOnlyVenue ? `${venues} lost ${average}.` : `${venues} lost the least: ${average}.`;
  }
  return `${venues} break even on average.`;
}

export default function TotalSummary({ pastEvents }) {
  const { formatCount, formatMoney } = useDeviceFormat();
  const profitCents = sumProfitCents(pastEvents);
  const rankedVenues = rankVenueTypes(pastEvents);
  const outcome = profitCents < 0 ? "Loss" : "Profit";

  return (
    <ProfitCard
      label={`${outcome} from ${formatCount(pastEvents.length, "event")}`}
      profitCents={profitCents}
    >
      {rankedVenues.length > 0 && (
        <AppText color="onSummaryBackground">
          {describeBestVenue(rankedVenues, formatMoney)}
        </AppText>
      )}
    </ProfitCard>
  );
}
