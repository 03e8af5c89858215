import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { DEMO_PIN } from "../../dev/records";

/** Unlike `fireEventAsync`, this does not wait for a promise that the handler returns. */
async function fireAndFlush(element, eventName, ...parameters) {
  await act(async () => {
    fireEvent(element, eventName, ...parameters);
  });
}

export function pressControl(role, name) {
  return fireAndFlush(screen.getByRole(role, { name }), "press");
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function toggleSwitch(name) {
  const element = screen.getByRole("switch", { name });
  return fireAndFlush(element, "valueChange", !(element.props.value ?? element.props.on));
}

/** Replaces the text of the field named `label`. */
export function enterText(label, text) {
  return fireAndFlush(screen.getByLabelText(label), "changeText", text);
}

export function advanceSeconds(seconds) {
  return act(async () => jest.advanceTimersByTime(seconds * 1000));
}

/** A touch that lands on no control. */
export function touchScreen() {
  const root = screen.getByTestId("activity-tracker");
  return act(async () => root.props.onStartShouldSetResponderCapture());
}

export async function enterPin(pin = DEMO_PIN) {
  for (const digit of pin) {
    await fireAndFlush(screen.getByLabelText(digit), "press");
  }
  await pressButton("Submit PIN");
}

export function holdHiddenCorner() {
  const states = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state }));
  return act(async () => fireGestureHandler(getByGestureTestId("hidden-corner"), states));
}

export async function exitKiosk() {
  await holdHiddenCorner();
  await enterPin();
}

export async function submitEmail(email, buttonName = "Spin the wheel") {
  await enterText("Email", email);
  await pressButton(buttonName);
}

/** Submits `email`, then waits for Reward to return to the form. */
export async function signUpGuest(email, buttonName) {
  await submitEmail(email, buttonName);
  await advanceSeconds(10);
}
