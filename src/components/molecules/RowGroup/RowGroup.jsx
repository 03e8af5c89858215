import { Children } from "react";
import { View } from "react-native";
import AppText from "../../atoms/AppText/AppText";
import Card from "../../atoms/Card/Card";
import { useStyles } from "./styles";

/** A card of rows with dividers between them, under an optional `title`. */
export default function RowGroup({ title, children, ...cardProps }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="label">
          {title}
        </AppText>
      )}
      <Card style={styles.card} {...cardProps}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
