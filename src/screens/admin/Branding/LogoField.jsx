import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Field from "../../../components/molecules/Field/Field";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import { useColors } from "../../../theme/ThemeProvider";
import { useServices } from "../../shared/AppProvider";
import { useExclusiveTask } from "../../shared/useExclusiveTask";
import { useFieldStyles } from "./styles";

/** Calls `onChange` with the URI of a picked image, or with null when the logo is removed. */
export default function LogoField({ logoUri, onChange }) {
  const styles = useFieldStyles();
  const colors = useColors();
  const { imagePicker } = useServices();
  const { runTask, isPending } = useExclusiveTask();
  const [error, setError] = useState(null);

  async function pickLogo() {
    setError(null);
    try {
      const pickedUri = await imagePicker.pickImage();
      if (pickedUri !== null) {
        onChange(pickedUri);
      }
    } catch {
      setError("We couldn't get that picture from your photos. Try again, or pick another.");
    }
  }

  function removeLogo() {
    setError(null);
    onChange(null);
  }

  const thumbnail = logoUri ? (
    <Image source={{ uri: logoUri }} contentFit="contain" style={styles.thumbnail} />
  ) : (
    <IconTile icon="image-outline" />
  );

  return (
    <Field label="Logo" isOptional error={error}>
      <Card style={styles.logoCard}>
        <View style={styles.fill}>
          <ListRow
            leading={thumbnail}
            title={logoUri ? "Replace logo" : "Add a logo"}
            subtitle="From your photos"
            trailing={isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
            aria-busy={isPending}
            onPress={() => runTask(pickLogo)}
          />
        </View>
        {logoUri && (
          <View style={styles.removeAction}>
            <IconButton
              icon="trash-outline"
              color="error"
              label="Remove logo"
              onPress={removeLogo}
            />
          </View>
        )}
      </Card>
    </Field>
  );
}
