import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Icon from "../../../components/atoms/Icon/Icon";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import { useColors } from "../../../theme/ThemeProvider";
import { useFieldStyles } from "./styles";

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
  useAnnouncement(detail ? `${message} ${detail}` : message);

  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.fill}>
        <AppText role="alert" variant="label" color={tone} style={styles.noticeMessage}>
          {message}
        </AppText>
        {detail && (
          <AppText variant="caption" color={tone}>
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
      <AppText variant="bodyStrong" color={tone} style={styles.underlined}>
        Fix it
      </AppText>
    </PressableView>
  );
}
