import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import { calculateBreakdown, calculateCostCoveragePercent } from "../../../domain/profit";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { useStyles } from "./styles";

const COST_SEGMENTS = {
  boothFeeCents: { label: "Booth fee", styleName: "boothFee" },
  cogsCents: { label: "Cost of goods", styleName: "cogs" },
  otherCostsCents: { label: "Other costs", styleName: "otherCosts" },
};
const PROFIT_SEGMENT = { label: "You kept", styleName: "profit" };
const SEGMENTS = { ...COST_SEGMENTS, netProfitCents: PROFIT_SEGMENT };

/** With `styleName`, the row is also the legend of that segment of the bar. */
function AmountRow({ label, styleName, amountCents, amountColor }) {
  const styles = useStyles();
  const amount = useDeviceFormat().formatMoney(amountCents);
  return (
    <View accessible aria-label={`${label}: ${amount}`} style={styles.row}>
      {styleName && <View style={[styles.swatch, styles[styleName]]} />}
      <AppText color="onSurfaceVariant">{label}</AppText>
      <AppText variant="bodyStrong" color={amountColor} align="right" style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}

function BreakdownBar({ title, shares }) {
  const styles = useStyles();
  const { formatPercent } = useDeviceFormat();
  const descriptions = shares.map(
    ({ field, percent }) => `${SEGMENTS[field].label} ${formatPercent(percent)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${descriptions.join(", ")}`}
      style={styles.bar}
    >
      {shares.map(({ field, percent }) => (
        <View
          key={field}
          style={[styles.segment, styles[SEGMENTS[field].styleName], { flexGrow: percent }]}
        />
      ))}
    </View>
  );
}

export default function CostBreakdown({ survey }) {
  const styles = useStyles();
  const { formatPercent } = useDeviceFormat();
  const shares = calculateBreakdown(survey);
  const coveragePercent = calculateCostCoveragePercent(survey);
  const isLoss = survey.netProfitCents < 0;

  return (
    <Card style={styles.breakdown}>
      {shares.length > 0 ? (
        <BreakdownBar title={isLoss ? "Share of costs" : "Share of sales"} shares={shares} />
      ) : (
        <AppText variant="bodyStrong">No money in or out</AppText>
      )}
      <AmountRow label="Total sales" amountCents={survey.totalSalesCents} />
      {Object.entries(COST_SEGMENTS).map(([field, segment]) => (
        <AmountRow key={field} {...segment} amountCents={-survey[field]} />
      ))}
      {isLoss ? (
        <>
          <AmountRow label="You lost" amountCents={survey.netProfitCents} amountColor="error" />
          <View style={styles.divider} />
          <AppText variant="caption" color="onSurfaceVariant">
            {survey.totalSalesCents === 0
              ? "There were no sales to cover your costs."
              : `Sales covered ${formatPercent(coveragePercent)} of your costs.`}
          </AppText>
        </>
      ) : (
        <AmountRow {...PROFIT_SEGMENT} amountCents={survey.netProfitCents} />
      )}
    </Card>
  );
}
