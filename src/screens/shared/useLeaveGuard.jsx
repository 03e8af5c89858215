import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import Dialog from "../../components/molecules/Dialog/Dialog";

/**
 * Asks before the user leaves a screen with unsaved changes. The screen renders `discardDialog`,
 * and calls `leaveScreen` to go back without the question.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function leaveScreen() {
    isLeavingRef.current = true;
    navigation.goBack();
  }

  const discardDialog = blockedAction && (
    <Dialog
      icon="create-outline"
      tone="error"
      title="Discard your changes?"
      message="They haven't been saved yet."
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(blockedAction)}
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, leaveScreen };
}
