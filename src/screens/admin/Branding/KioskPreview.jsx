import { View } from "react-native";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import Icon from "../../../components/atoms/Icon/Icon";
import BrandMark from "../../../components/molecules/BrandMark/BrandMark";
import Headline from "../../../components/molecules/Headline/Headline";
import KioskPanel from "../../../components/molecules/KioskPanel/KioskPanel";
import PrizeWheel from "../../../components/molecules/PrizeWheel/PrizeWheel";
import { getHeadline } from "../../../domain/branding";
import { normalizeWhitespace } from "../../../domain/text";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { usePreviewStyles } from "./styles";

const MAX_SCALE = 1.4;

/** A small picture of Kiosk Form with the unsaved form values `branding`. */
export default function KioskPreview({ branding, rewardMode }) {
  const styles = usePreviewStyles();
  const { guestScale } = useWindowLayout();
  const businessName = normalizeWhitespace(branding.businessName);
  const headline = getHeadline({ headline: normalizeWhitespace(branding.headline) }, rewardMode);
  const scale = Math.min(guestScale, MAX_SCALE);
  const wheelSize = 168 * scale;

  return (
    <KioskPanel
      accessible
      role="img"
      aria-label={["Kiosk preview", businessName, headline].filter(Boolean).join(", ")}
      style={styles.panel}
    >
      <View style={[styles.wheel, { right: -wheelSize * 0.2 }]}>
        <PrizeWheel size={wheelSize} />
      </View>
      <View style={[styles.texts, { minHeight: wheelSize * 0.85, marginRight: wheelSize * 0.68 }]}>
        <BrandMark businessName={businessName} logoUri={branding.logoUri} size={12 * scale} />
        <Headline headline={headline} grandPrize="" size={28 * scale} />
      </View>
      <View style={styles.sheet}>
        <View style={styles.emailField}>
          <Icon name="mail-outline" size={16} />
          <DisplayText size={13} weight="medium" color="onSurfaceVariant">
            you@example.com
          </DisplayText>
        </View>
        <View style={styles.submitButton}>
          <Icon name="arrow-forward" size={16} color="onKioskAccent" />
        </View>
      </View>
    </KioskPanel>
  );
}
