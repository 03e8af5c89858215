import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import FieldError from "../../../components/atoms/FieldError/FieldError";
import TextField from "../../../components/molecules/TextField/TextField";
import { formatPlainAmount } from "../../../domain/money";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useDeviceFormat } from "../../shared/useDeviceFormat";
import { LAST_FIELD_PROPS, NEXT_FIELD_PROPS } from "./returnKeyProps";
import { useStyles } from "./styles";

const MONEY_FIELDS = [
  { field: "totalSales", label: "Total sales", ...NEXT_FIELD_PROPS },
  { field: "boothFee", label: "Booth fee", ...NEXT_FIELD_PROPS },
  { field: "cogs", label: "Cost of goods", ...NEXT_FIELD_PROPS },
  { field: "otherCosts", label: "Other costs", ...LAST_FIELD_PROPS },
];

/** "Use only digits." becomes "Booth fee: use only digits." */
function prefixWithLabel(label, message) {
  return `${label}: ${message[0].toLowerCase()}${message.slice(1)}`;
}

/** The messages go below the grid, because a column is too narrow for them. */
export default function MoneyFields({ form }) {
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  const { currencySymbol, decimalSeparator } = useDeviceFormat();
  const invalidFields = MONEY_FIELDS.filter(({ field }) => form.fieldErrors[field]);

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        Money in, money out
      </AppText>
      <View style={styles.moneyGrid}>
        {MONEY_FIELDS.map(({ field, ...fieldProps }) => (
          <View key={field} style={hasLargeText ? styles.fullRow : styles.halfRow}>
            <TextField
              {...fieldProps}
              prefix={currencySymbol}
              placeholder={formatPlainAmount(0, decimalSeparator)}
              keyboardType="decimal-pad"
              selectTextOnFocus
              value={form.values[field]}
              hasError={Boolean(form.fieldErrors[field])}
              onChangeText={(text) => form.setValue(field, text)}
            />
          </View>
        ))}
      </View>
      {invalidFields.map(({ field, label }) => (
        <FieldError key={field} message={prefixWithLabel(label, form.fieldErrors[field])} />
      ))}
    </Card>
  );
}
