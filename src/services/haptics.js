import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  notificationAsync(NotificationFeedbackType.Error);
}
