import { useEffect } from "react";
import { useAnnouncement } from "../../components/hooks/useAnnouncement";
import { playSuccessHaptic } from "../../services/haptics";

/** Plays the success haptic and announces `message` whenever it changes to a string. */
export function useSuccessFeedback(message) {
  useAnnouncement(message);
  useEffect(() => {
    if (message) {
      playSuccessHaptic();
    }
  }, [message]);
}
