import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Overlay from "../../../components/molecules/Overlay/Overlay";
import { useKioskContent } from "../useKioskContent";
import { styles } from "./styles";

const TITLE = "Rules and privacy";

function buildSections({ businessName, contactDetails, customRules }) {
  const collector = businessName || "The vendor at this booth";
  const sections = [
    {
      icon: "mail-outline",
      title: "Your email",
      text: `${collector} collects your email to run this giveaway and reach you if you win. You get updates only if you tick "Send me updates", and you can stop them any time.`,
    },
    {
      icon: "ticket-outline",
      title: "No purchase needed",
      text: "Buying something doesn't improve your chances. One entry per email.",
    },
    {
      icon: "information-circle-outline",
      title: "Sponsor",
      text: `${collector} runs this giveaway. Apple and Google are not sponsors and are not involved in any way.`,
    },
    { icon: "document-text-outline", title: "Booth rules", text: customRules },
    { icon: "chatbubble-outline", title: "Contact", text: contactDetails },
  ];
  return sections.filter(({ text }) => text !== "");
}

export default function RulesSheet({ onClose }) {
  return (
    <Overlay label={TITLE} onDismiss={onClose} onScrimPress={onClose} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.fill}>
          {TITLE}
        </AppText>
        <IconButton variant="tonal" icon="close" label="Close" onPress={onClose} />
      </View>
      {buildSections(useKioskContent()).map(({ icon, title, text }) => (
        <View key={title} style={styles.section}>
          <IconTile icon={icon} />
          <View style={styles.fill}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="onSurfaceVariant">{text}</AppText>
          </View>
        </View>
      ))}
    </Overlay>
  );
}
