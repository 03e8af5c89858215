import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Keyboard, View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import TicketBadge from "../../../components/atoms/TicketBadge/TicketBadge";
import { getLeadConsent } from "../../../domain/consent";
import { useColors } from "../../../theme/ThemeProvider";
import { useStyles } from "./styles";

const BUYER_TAG = { label: "Buyer", icon: "bag-check", color: "success", fill: "successContainer" };
const BROWSER_TAG = { label: "Browser", color: "onSurfaceVariant", fill: "background" };
const TAGS_BY_CONSENT = {
  updates: [{ label: "Updates", icon: "mail", color: "primary", fill: "primaryContainer" }],
  raffleOnly: [
    { label: "Raffle only", icon: "ticket", color: "warning", fill: "warningContainer" },
  ],
  none: [],
};

function Tag({ label, icon, color, fill }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

/** `showsName` is for search results, where the name may be the only text that matched. */
function LeadRow({ lead, showsName, isFirst, isLast }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { ticket, email, name } = lead;
  const tags = [lead.isBuyer ? BUYER_TAG : BROWSER_TAG, ...TAGS_BY_CONSENT[getLeadConsent(lead)]];
  const labelParts = [`Ticket #${ticket}`, email, name, ...tags.map(({ label }) => label)];

  function openLead() {
    Keyboard.dismiss();
    navigation.navigate("LeadDetail", { ticket });
  }

  return (
    <PressableView
      label={labelParts.filter(Boolean).join(", ")}
      onPress={openLead}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <TicketBadge ticket={ticket} />
      <View style={styles.rowTexts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {email}
        </AppText>
        {showsName && name !== null && (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {name}
          </AppText>
        )}
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </PressableView>
  );
}

export default memo(LeadRow);
