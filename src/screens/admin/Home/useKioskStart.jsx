import { useState } from "react";
import { useActions, useServices, useStoreState } from "../../shared/AppProvider";
import KioskIntroDialog from "./KioskIntroDialog";
import PinCheckDialog from "./PinCheckDialog";

/** The steps before the kiosk locks: a one-time introduction, then a PIN check if one is needed. */
export function useKioskStart() {
  const { markKioskIntroSeen, startKiosk } = useActions();
  const { deviceAuthentication } = useServices();
  const hasSeenIntro = useStoreState((state) => state.settings.hasSeenKioskIntro);
  const [dialogName, setDialogName] = useState(null);

  // Without a device passcode a forgotten PIN cannot be reset, so the vendor proves it first.
  async function startOrCheckPin() {
    if (await deviceAuthentication.isAvailable()) {
      startKiosk();
    } else {
      setDialogName("pinCheck");
    }
  }

  function finishIntro() {
    markKioskIntroSeen();
    startOrCheckPin();
  }

  const closeDialog = () => setDialogName(null);
  const dialogs = {
    intro: <KioskIntroDialog onConfirm={finishIntro} onDismiss={closeDialog} />,
    pinCheck: <PinCheckDialog onVerified={startKiosk} onDismiss={closeDialog} />,
  };

  return {
    requestKioskStart: hasSeenIntro ? startOrCheckPin : () => setDialogName("intro"),
    kioskStartDialog: dialogs[dialogName],
  };
}
