import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import { useColors } from "../../../theme/ThemeProvider";
import { useFieldStyles } from "./styles";

const MAX_FONT_SCALE = 1.4;

const APPEARANCE_BY_TYPE = {
  error: { tone: "error", icon: "alert-circle-outline" },
  duplicate: { tone: "success", icon: "ticket-outline" },
  suggestion: { tone: "warning", icon: "bulb-outline" },
};

/** Takes the place of the domain chips at the same height, so that no control moves. */
export default function Notice({ notice: { type, message, detail }, onFix }) {
  const styles = useFieldStyles();
  const { tone, icon } = APPEARANCE_BY_TYPE[type];
  const style = [styles.notice, { backgroundColor: useColors()[`${tone}Container`] }];
  const textProps = { color: tone, maxFontSizeMultiplier: MAX_FONT_SCALE };
  useAnnouncement(detail ? `${message} ${detail}` : message);

  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.fill}>
        <AppText role="alert" variant="label" {...textProps} style={styles.noticeMessage}>
          {message}
        </AppText>
        {detail && (
          <AppText variant="caption" {...textProps}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  if (type !== "suggestion") {
    return <View style={style}>{content}</View>;
  }
  return (
    <PressableView label={`Fix it. ${message}`} onPress={onFix} style={style}>
      {content}
      <AppText variant="bodyStrong" {...textProps} style={styles.underlined}>
        Fix it
      </AppText>
    </PressableView>
  );
}
