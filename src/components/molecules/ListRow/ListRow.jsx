import { View } from "react-native";
import AppText from "../../atoms/AppText/AppText";
import Icon from "../../atoms/Icon/Icon";
import IconTile from "../../atoms/IconTile/IconTile";
import PressableView from "../../atoms/PressableView/PressableView";
import { styles } from "./styles";

/**
 * A row of a `RowGroup`. It starts with `icon` or a custom `leading` element. With `onPress` it is
 * a button named "title, subtitle" that ends in a chevron, unless it has a `trailing` element.
 */
export default function ListRow({
  icon,
  leading,
  title,
  titleLineCount,
  subtitle,
  trailing,
  onPress,
  ...pressableProps
}) {
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />;
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? chevron}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = subtitle ? `${title}, ${subtitle}` : title;
  return (
    <PressableView label={label} onPress={onPress} style={styles.row} {...pressableProps}>
      {content}
    </PressableView>
  );
}
