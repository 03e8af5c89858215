import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import Field from "../../../components/molecules/Field/Field";
import { kioskThemes } from "../../../theme/tokens";
import { useFieldStyles } from "./styles";

function Swatch({ theme, isSelected, onPress }) {
  const styles = useFieldStyles();
  return (
    <PressableView
      role="radio"
      label={theme.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.swatch}
    >
      <View style={[styles.swatchRing, isSelected && styles.selectedRing]}>
        <View style={[styles.swatchFill, { backgroundColor: theme.colors.kioskGradientCenter }]}>
          {isSelected && <Icon name="checkmark" size={22} color="onKiosk" />}
        </View>
      </View>
      <AppText variant="badge" color={isSelected ? "onSurface" : "onSurfaceVariant"}>
        {theme.label}
      </AppText>
    </PressableView>
  );
}

export default function ThemePicker({ value, onChange }) {
  const styles = useFieldStyles();
  return (
    <Field label="Kiosk color">
      <View role="radiogroup" aria-label="Kiosk color" style={styles.swatches}>
        {Object.entries(kioskThemes).map(([themeId, theme]) => (
          <Swatch
            key={themeId}
            theme={theme}
            isSelected={themeId === value}
            onPress={() => onChange(themeId)}
          />
        ))}
      </View>
    </Field>
  );
}
