import { View } from "react-native";
import BouncyCheckbox from "react-native-bouncy-checkbox";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import { getConsentOptions } from "../../../domain/consent";
import { useColors } from "../../../theme/ThemeProvider";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useKioskContent } from "../useKioskContent";
import { useFieldStyles } from "./styles";

/** Both boxes show the one `value`, so ticking either clears the other. */
export default function ConsentCheckboxes({ value, onChange }) {
  const styles = useFieldStyles();
  const colors = useColors();
  const { isWide } = useWindowLayout();
  const { businessName } = useKioskContent();

  function renderCheckbox([consent, { label, description }]) {
    const isChecked = consent === value;
    const toggleConsent = () => onChange(isChecked ? "none" : consent);
    return (
      <BouncyCheckbox
        key={consent}
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        accessibilityHint={description}
        useBuiltInState={false}
        isChecked={isChecked}
        onPress={toggleConsent}
        // The library otherwise ignores a press that lasts over 500 ms.
        onLongPress={toggleConsent}
        size={28}
        fillColor={colors.primary}
        style={[styles.checkboxRow, isWide && styles.fill]}
        iconStyle={styles.checkbox}
        innerIconStyle={[styles.checkbox, !isChecked && styles.uncheckedBox]}
        iconComponent={isChecked ? <Icon name="checkmark" color="onPrimary" /> : <View />}
        textComponent={
          <View style={styles.fill}>
            <AppText variant="heading">{label}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {description}
            </AppText>
          </View>
        }
      />
    );
  }

  return (
    <View style={isWide && styles.row}>
      {Object.entries(getConsentOptions(businessName)).map(renderCheckbox)}
    </View>
  );
}
