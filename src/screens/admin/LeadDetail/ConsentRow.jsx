import AppText from "../../../components/atoms/AppText/AppText";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { getLeadConsent } from "../../../domain/consent";
import { spacing } from "../../../theme/tokens";

const MAX_BUTTON_FONT_SCALE = 1.3;

const TEXTS_BY_CONSENT = {
  updates: { title: "Wants updates", subtitle: "Ticked “Send me updates”" },
  raffleOnly: { title: "Raffle only", subtitle: "Only write to them if they win" },
  none: { title: "No updates", subtitle: "Not on your mailing list" },
};

export default function ConsentRow({ lead, onWithdraw }) {
  const withdrawButton = lead.marketingConsent && (
    <PressableView label="Withdraw consent" onPress={onWithdraw} hitSlop={spacing.lg}>
      <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}>
        Withdraw
      </AppText>
    </PressableView>
  );
  return (
    <ListRow
      icon="mail-outline"
      {...TEXTS_BY_CONSENT[getLeadConsent(lead)]}
      trailing={withdrawButton}
    />
  );
}
