import { Image } from "expo-image";
import { View } from "react-native";
import DisplayText from "../../atoms/DisplayText/DisplayText";
import { useStyles } from "./styles";

const MAX_SHORT_NAME_LENGTH = 26;

/** The vendor's logo and business name on a kiosk background. `size` is the font size. */
export default function BrandMark({ businessName, logoUri, size, align = "left" }) {
  const styles = useStyles();
  if (!businessName && !logoUri) {
    return null;
  }
  const logoSize = size * 2.5;
  return (
    <View style={[styles.row, { gap: size * 0.6 }]}>
      {logoUri && (
        <Image
          source={{ uri: logoUri }}
          alt={`${businessName} logo`.trim()}
          contentFit="contain"
          style={[styles.logo, { width: logoSize, height: logoSize, borderRadius: logoSize / 5 }]}
        />
      )}
      {businessName !== "" && (
        <DisplayText
          size={businessName.length > MAX_SHORT_NAME_LENGTH ? size * 0.8 : size}
          weight="bold"
          color="kioskCaption"
          align={logoUri ? "left" : align}
          numberOfLines={2}
          style={styles.name}
        >
          {businessName}
        </DisplayText>
      )}
    </View>
  );
}
