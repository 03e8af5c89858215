import { useMemo } from "react";
import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import { formatLocalDate } from "../../../domain/dates";
import { buildSignUpChart } from "../../../domain/signUpChart";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStoreState } from "../../shared/AppProvider";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { useStyles } from "./styles";

const MAX_LABEL_COUNTS = { hour: 8, day: 5 };

/** "11 AM" becomes "11a". A 24-hour label keeps its number. */
function abbreviateHour(hourText) {
  return hourText
    .replace(/\s*([ap])\.?m\.?$/i, "$1")
    .toLowerCase()
    .split(/\s/)[0];
}

export default function SignUpChart() {
  const styles = useStyles();
  const { isTablet } = useWindowLayout();
  const { formatDate, formatHour, formatNumber } = useDeviceFormat();
  const leadPages = useStoreState((state) => state.leadPages);
  const { unit, buckets } = useMemo(() => buildSignUpChart(leadPages), [leadPages]);
  const title = `Sign-ups by ${unit}`;

  if (buckets.length === 0) {
    return (
      <Card style={styles.emptyChart}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          Your busiest hours will show here.
        </AppText>
      </Card>
    );
  }

  const formatDay = (startMs) => formatDate(formatLocalDate(new Date(startMs)));
  const formatLabel = ({ startMs }) =>
    unit === "hour" ? abbreviateHour(formatHour(startMs)) : formatDay(startMs);
  const describeBucket = ({ startMs, count }) =>
    `${formatNumber(count)} ${unit === "hour" ? `at ${formatHour(startMs)}` : `on ${formatDay(startMs)}`}`;
  const maxCount = Math.max(...buckets.map(({ count }) => count));
  const busiestBucket = buckets.find(({ count }) => count === maxCount);
  const labelInterval = Math.ceil(buckets.length / MAX_LABEL_COUNTS[unit]);

  return (
    <Card>
      <View style={styles.chartHeader}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          Busiest: {describeBucket(busiestBucket)}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${buckets.map(describeBucket).join(", ")}`}
        style={styles.chart}
      >
        {buckets.map((bucket, index) => (
          <View key={bucket.startMs} style={styles.chartColumn}>
            <View style={[styles.barTrack, isTablet && styles.tallBarTrack]}>
              <View
                style={[
                  styles.bar,
                  bucket === busiestBucket && styles.busiestBar,
                  { height: `${(bucket.count / maxCount) * 100}%` },
                ]}
              />
            </View>
            <View style={styles.barLabel}>
              <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
                {index % labelInterval === 0 ? formatLabel(bucket) : " "}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
