import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { parseLocalDate } from "../../../domain/dates";
import { getVenueLabel } from "../../../domain/event";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { useStyles } from "./styles";

function preventLineBreaks(text) {
  return text.replace(/ /g, "\u00A0");
}

function listDetails(event, { formatCount, formatDate }) {
  const isThisYear = parseLocalDate(event.startDate).getFullYear() === new Date().getFullYear();
  return [
    getVenueLabel(event.venueType),
    formatDate(event.startDate, isThisYear ? {} : { year: "numeric" }),
    formatCount(event.leadCount, "lead"),
  ];
}

function formatResult({ netProfitCents, roiPercent }, { formatMoney, formatPercent }) {
  return {
    isLoss: netProfitCents < 0,
    profit: formatMoney(netProfitCents),
    roi: roiPercent === null ? "No costs" : `${formatPercent(roiPercent)} ROI`,
  };
}

/** `comparison` is the event's entry of `compareProfits`. Its rank is the bar's text alternative. */
export default function EventCard({ event, comparison, rankCount, onPress }) {
  const styles = useStyles();
  const deviceFormat = useDeviceFormat();
  const details = listDetails(event, deviceFormat);
  const result = event.survey && formatResult(event.survey, deviceFormat);
  const resultLabel = result
    ? `${result.profit}, ${result.roi}, ranked ${comparison.rank} of ${rankCount} by profit`
    : "No survey";

  return (
    <PressableView label={[event.name, ...details, resultLabel].join(", ")} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.cardHeader}>
          <View style={styles.description}>
            <AppText variant="bodyStrong">{event.name}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {details.map(preventLineBreaks).join("\u00A0· ")}
            </AppText>
          </View>
          <View style={styles.result}>
            {result && (
              <AppText variant="bodyStrong" color={result.isLoss ? "error" : "success"}>
                {result.profit}
              </AppText>
            )}
            <AppText variant="caption" color="onSurfaceVariant">
              {result ? result.roi : resultLabel}
            </AppText>
          </View>
        </View>
        {result && (
          <View style={styles.barTrack}>
            {comparison.magnitudePercent > 0 && (
              <View
                style={[
                  styles.bar,
                  result.isLoss && styles.lossBar,
                  { width: `${comparison.magnitudePercent}%` },
                ]}
              />
            )}
          </View>
        )}
      </Card>
    </PressableView>
  );
}
