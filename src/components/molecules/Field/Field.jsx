import { View } from "react-native";
import AppText from "../../atoms/AppText/AppText";
import FieldError from "../../atoms/FieldError/FieldError";
import { styles } from "./styles";

/** A label above `children`, with an `error`, or else a `hint`, below. */
export default function Field({ label, isOptional = false, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">
        {label}
        {isOptional && (
          <AppText variant="caption" color="onSurfaceVariant">
            {" (optional)"}
          </AppText>
        )}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint && !error && (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}
