import { KeyboardController } from "react-native-keyboard-controller";

/** `TextInput` props for a return key that focuses the next field and keeps the keyboard open. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};

export const LAST_FIELD_PROPS = { returnKeyType: "done" };
