import { useState } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../../components/atoms/AppText/AppText";
import DisplayText from "../../../components/atoms/DisplayText/DisplayText";
import PressableView from "../../../components/atoms/PressableView/PressableView";
import QrCode from "../../../components/atoms/QrCode/QrCode";
import Overlay from "../../../components/molecules/Overlay/Overlay";
import { buildPaymentUrl } from "../../../domain/paymentLinks";
import { spacing } from "../../../theme/tokens";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStoreState } from "../../shared/AppProvider";
import HandleRow from "./HandleRow";
import { useStyles } from "./styles";

const MAX_FULL_SIZE_HANDLE_COUNT = 3;
const MAX_SHORT_NAME_LENGTH = 22;

/** Closes on any tap that does not select another QR code. The kiosk's idle timer also closes it. */
export default function PaymentPopup({ onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, isLandscape, isShort, isTablet, guestScale } = useWindowLayout();
  const businessName = useStoreState((state) => state.branding.businessName);
  const paymentHandles = useStoreState((state) => state.paymentHandles);
  const handles = paymentHandles.map((handle) => ({ ...handle, url: buildPaymentUrl(handle) }));
  const [selectedId, setSelectedId] = useState(handles.find(({ url }) => url !== null)?.id);
  const selectedHandle = handles.find(({ id }) => id === selectedId);

  const hasShortName = businessName !== "" && businessName.length <= MAX_SHORT_NAME_LENGTH;
  const isCompact = handles.length > MAX_FULL_SIZE_HANDLE_COUNT;
  const hasColumns = isLandscape && selectedHandle !== undefined;
  const qrSize = isLandscape ? 230 * guestScale : height * (isCompact ? 0.25 : 0.3);
  const maxHeight = height - insets.top - insets.bottom - 2 * spacing.lg;

  return (
    <Overlay
      label="Ways to pay"
      onDismiss={onClose}
      onScrimPress={onClose}
      style={[
        styles.card,
        isTablet && styles.tabletCard,
        hasColumns && styles.wideCard,
        { maxHeight },
      ]}
    >
      <Pressable
        accessible={false}
        onPress={onClose}
        style={[styles.content, { padding: spacing.lg * guestScale }]}
      >
        <DisplayText role="heading" size={21 * guestScale} color="onSurface" align="center">
          {hasShortName ? `Pay ${businessName}` : "Ways to pay"}
        </DisplayText>
        <View style={[styles.body, hasColumns && styles.columns]}>
          {selectedHandle && (
            <View style={[styles.code, hasColumns && { width: qrSize + spacing.xxl }]}>
              <QrCode url={selectedHandle.url} size={qrSize} />
              <AppText
                variant="caption"
                color="onSurfaceVariant"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                Scan to pay with {selectedHandle.label}
              </AppText>
            </View>
          )}
          <ScrollView
            nestedScrollEnabled
            persistentScrollbar
            style={hasColumns && styles.fill}
            contentContainerStyle={[
              styles.handles,
              isCompact && styles.compactHandles,
              isCompact && isShort && styles.handleGrid,
            ]}
          >
            {handles.map((handle) => (
              <HandleRow
                key={handle.id}
                handle={handle}
                isCompact={isCompact}
                isSelected={handle === selectedHandle}
                onPress={
                  handle.url && handle !== selectedHandle ? () => setSelectedId(handle.id) : onClose
                }
              />
            ))}
          </ScrollView>
        </View>
        <PressableView label="Close" onPress={onClose}>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            Tap anywhere else to close
          </AppText>
        </PressableView>
      </Pressable>
    </Overlay>
  );
}
