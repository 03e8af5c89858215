import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import AdminScreen from "../../../components/molecules/AdminScreen/AdminScreen";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import RowGroup from "../../../components/molecules/RowGroup/RowGroup";
import { MAX_HANDLE_COUNT } from "../../../domain/paymentHandles";
import { buildPaymentUrl } from "../../../domain/paymentLinks";
import { useStoreState } from "../../shared/AppProvider";
import PayButtonIllustration from "./PayButtonIllustration";

function HandleRow({ paymentHandle, onPress }) {
  const hasQrCode = buildPaymentUrl(paymentHandle) !== null;
  return (
    <ListRow
      icon={hasQrCode ? "qr-code-outline" : "text-outline"}
      title={paymentHandle.handle}
      titleLineCount={2}
      subtitle={`${paymentHandle.label} · ${hasQrCode ? "shows a QR code" : "text only"}`}
      onPress={onPress}
    />
  );
}

export default function PaymentHandles({ navigation }) {
  const paymentHandles = useStoreState((state) => state.paymentHandles);
  const isAtLimit = paymentHandles.length >= MAX_HANDLE_COUNT;

  return (
    <AdminScreen
      title="Payment Handles"
      onBack={navigation.goBack}
      primaryAction={
        <Button
          icon="add"
          label="Add handle"
          isDisabled={isAtLimit}
          onPress={() => navigation.navigate("HandleEditor")}
        />
      }
    >
      {paymentHandles.length === 0 ? (
        <EmptyState
          illustration={<PayButtonIllustration />}
          title="No handles yet"
          message="Add your Cash App, Venmo, PayPal or Zelle, and guests get a Pay button on the kiosk."
        />
      ) : (
        <>
          <AppText color="onSurfaceVariant">
            Guests see these when they tap Pay.
            {isAtLimit && " The list is full, so delete one to add another."}
          </AppText>
          <RowGroup>
            {paymentHandles.map((paymentHandle) => (
              <HandleRow
                key={paymentHandle.id}
                paymentHandle={paymentHandle}
                onPress={() => navigation.navigate("HandleEditor", { handleId: paymentHandle.id })}
              />
            ))}
          </RowGroup>
          <AppText variant="caption" color="onSurfaceVariant">
            {paymentHandles.length} of {MAX_HANDLE_COUNT} handles
          </AppText>
        </>
      )}
    </AdminScreen>
  );
}
