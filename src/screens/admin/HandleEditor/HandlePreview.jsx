import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import QrCode from "../../../components/atoms/QrCode/QrCode";
import Banner from "../../../components/molecules/Banner/Banner";
import Field from "../../../components/molecules/Field/Field";
import { buildHandlePreview } from "../../../domain/paymentHandles";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { QR_CODE_SIZES, styles } from "./styles";

function EmptyPreview({ isHandleBlank }) {
  return (
    <View style={styles.sample}>
      <IconTile icon="qr-code-outline" isLarge />
      <AppText color="onSurfaceVariant" align="center">
        {isHandleBlank
          ? "Enter your handle to see what guests get."
          : "That handle is too long to show."}
      </AppText>
    </View>
  );
}

function QrCodePreview({ url }) {
  const { isTall } = useWindowLayout();
  return (
    <>
      <QrCode url={url} size={isTall ? QR_CODE_SIZES.regular : QR_CODE_SIZES.compact} />
      <AppText selectable variant="bodyStrong" align="center">
        {url}
      </AppText>
      <Banner
        tone="success"
        icon="scan-outline"
        title="Shows a QR code"
        message="Scan it with another phone to check that it opens your account."
      />
    </>
  );
}

function TextPreview({ handle, reason }) {
  return (
    <>
      <AppText variant="title" align="center" style={styles.sample}>
        {handle}
      </AppText>
      <Banner tone="primary" title="Shows as text only" message={reason} />
    </>
  );
}

export default function HandlePreview({ label, handle }) {
  const preview = buildHandlePreview({ label, handle });
  return (
    <Field label="Preview">
      <Card>
        {preview === null && <EmptyPreview isHandleBlank={handle.trim() === ""} />}
        {preview?.url && <QrCodePreview url={preview.url} />}
        {preview?.textOnlyReason && <TextPreview handle={handle} reason={preview.textOnlyReason} />}
      </Card>
    </Field>
  );
}
