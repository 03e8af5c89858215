import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import DialogHost from "../../../components/molecules/DialogHost/DialogHost";
import { useWindowLayout } from "../../../theme/useWindowLayout";
import { useStoreState } from "../../shared/AppProvider";
import PaymentPopup from "../PaymentPopup";
import PinPrompt from "../PinPrompt";
import RulesSheet from "../RulesSheet";
import { useKioskContent } from "../useKioskContent";
import { useKioskIdle } from "../useKioskIdle";
import HiddenCorner from "./HiddenCorner";
import LandscapeLayout from "./LandscapeLayout";
import PortraitLayout from "./PortraitLayout";
import SignUpFields from "./SignUpFields";
import TopBar from "./TopBar";
import { useSignUpForm } from "./useSignUpForm";

const DIALOGS = { pin: PinPrompt, payment: PaymentPopup, rules: RulesSheet };

export default function KioskForm({ navigation }) {
  const { isLandscape } = useWindowLayout();
  const content = useKioskContent();
  const isBuyer = useStoreState((state) => state.isNextGuestBuyer);
  const scrollRef = useRef(null);
  const [dialogName, setDialogName] = useState(null);
  const [isAfterAttract, setIsAfterAttract] = useState(false);

  const form = useSignUpForm({
    onTicketIssued({ ticket, prizeSlotId, slots }) {
      Keyboard.dismiss();
      setIsAfterAttract(false);
      navigation.navigate("Reward", { ticket, prizeSlotId, slots });
    },
  });

  useKioskIdle({
    isEnabled: dialogName !== "pin",
    onAttract() {
      Keyboard.dismiss();
      form.clear();
      setDialogName(null);
      setIsAfterAttract(true);
    },
  });

  // In a short window the email field and its message scroll out of view on the way to submit.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [form.notice, form.resetCount]);

  function openDialog(name) {
    // A rotation remounts the email field, which would take the focus from beneath the dialog.
    setIsAfterAttract(false);
    setDialogName(name);
  }

  const Layout = isLandscape ? LandscapeLayout : PortraitLayout;
  const OpenDialog = DIALOGS[dialogName];

  return (
    <DialogHost dialog={OpenDialog && <OpenDialog onClose={() => setDialogName(null)} />}>
      <Layout
        topBar={<TopBar onPay={() => openDialog("payment")} />}
        headline={isBuyer ? "Thanks for shopping!" : content.headline}
        grandPrize={content.grandPrize}
        wheelSlots={content.wheelSlots}
        scrollRef={scrollRef}
      >
        <SignUpFields
          form={form}
          shouldFocusEmail={isAfterAttract}
          onOpenRules={() => openDialog("rules")}
        />
      </Layout>
      <HiddenCorner onHold={() => openDialog("pin")} />
    </DialogHost>
  );
}
