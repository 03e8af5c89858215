import { useState } from "react";
import Button from "../../components/atoms/Button/Button";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import PlainScreen from "../../components/molecules/PlainScreen/PlainScreen";
import PinPrompt from "../guest/PinPrompt";
import { useStoreState } from "../shared/AppProvider";

export default function RenderFailure({ resetErrorBoundary }) {
  const isKioskLocked = useStoreState((state) => state.kiosk.isLocked);
  const [isPinPromptOpen, setIsPinPromptOpen] = useState(false);

  return (
    <PlainScreen
      dialog={isPinPromptOpen && <PinPrompt onClose={() => setIsPinPromptOpen(false)} />}
    >
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title="Something went wrong"
        message="This screen couldn't be shown. Every sign-up so far is saved."
      />
      <Button label="Try again" onPress={resetErrorBoundary} />
      {isKioskLocked && (
        <Button variant="text" label="I'm the vendor" onPress={() => setIsPinPromptOpen(true)} />
      )}
    </PlainScreen>
  );
}
