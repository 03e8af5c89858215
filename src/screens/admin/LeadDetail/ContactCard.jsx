import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import Ticket from "../../../components/atoms/Ticket/Ticket";
import { formatLocalDate } from "../../../domain/dates";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { styles } from "./styles";

const TICKET_WIDTH = { phone: 160, tablet: 260 };
// A longer email does not fit one line of a phone in the title size.
const MAX_TITLE_EMAIL_LENGTH = 24;

function isToday(timestamp) {
  return formatLocalDate(new Date(timestamp)) === formatLocalDate(new Date());
}

export default function ContactCard({ lead }) {
  const { ticket, email, name, createdAt } = lead;
  const { isTablet } = useWindowLayout();
  const { formatDateTime, formatTime } = useDeviceFormat();
  const signUpTime = isToday(createdAt)
    ? `Today, ${formatTime(createdAt)}`
    : formatDateTime(createdAt);
  const emailVariant = email.length > MAX_TITLE_EMAIL_LENGTH ? "heading" : "title";

  return (
    <Card style={[styles.contactCard, isTablet && styles.tabletContactCard]}>
      <Ticket
        label="Ticket"
        ticket={ticket}
        width={isTablet ? TICKET_WIDTH.tablet : TICKET_WIDTH.phone}
      />
      <View style={styles.contactTexts}>
        <AppText selectable variant={emailVariant} align="center">
          {email}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {name === null ? signUpTime : `${name} · ${signUpTime}`}
        </AppText>
      </View>
    </Card>
  );
}
