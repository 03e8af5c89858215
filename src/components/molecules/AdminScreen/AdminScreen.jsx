import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import DialogHost from "../DialogHost/DialogHost";
import Header from "./Header";
import { useStyles } from "./styles";

/**
 * The frame of an admin screen: a header, centered content, a bottom bar with `primaryAction` and
 * `secondaryAction`, and a `dialog` over everything. A screen with its own list sets
 * `isScrollable` to false and pads that list itself.
 */
export default function AdminScreen({
  title,
  onBack,
  headerAction,
  primaryAction,
  secondaryAction,
  dialog,
  hasColumns = false,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort, isTablet, isWide } = useWindowLayout();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const maxWidth = hasColumns && isWide ? sizes.twoColumnMaxWidth : sizes.contentMaxWidth;
  const padding = isTablet ? spacing.xl : spacing.lg;
  const paddingBottom = padding + (primaryAction ? 0 : insets.bottom);
  // In a short window, a bar above the keyboard would leave no room for the focused field.
  const isBarSticky = Boolean(primaryAction) && !isShort;

  return (
    <DialogHost dialog={dialog} style={styles.root}>
      <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
        <Header title={title} onBack={onBack} action={headerAction} />
      </View>

      <View style={[styles.fill, sideInsets]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={spacing.xxl + (isBarSticky ? bottomBarHeight : 0)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[styles.column, styles.content, { maxWidth, padding, paddingBottom }]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.column, styles.fill, { maxWidth }]}>{children}</View>
        )}
      </View>

      {primaryAction && (
        <KeyboardStickyView
          enabled={isBarSticky}
          offset={{ opened: insets.bottom }}
          style={[styles.bottomBar, sideInsets, { paddingBottom: insets.bottom }]}
        >
          <View
            onLayout={({ nativeEvent }) => setBottomBarHeight(nativeEvent.layout.height)}
            style={[styles.column, styles.actions, isWide && styles.actionsRow]}
          >
            <View style={isWide && styles.fill}>{primaryAction}</View>
            {secondaryAction && <View style={isWide && styles.fill}>{secondaryAction}</View>}
          </View>
        </KeyboardStickyView>
      )}
    </DialogHost>
  );
}
