import { act, renderAsync, screen } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";
import { buildEvent } from "../../dev/records";
import App from "../../src/App";
import { readStoredData } from "../../src/storage/readStoredData";
import { createDevice } from "./createDevice";

const appStateListeners = new Set();
const backButtonListeners = new Set();

function captureListeners(emitter, listeners) {
  jest.spyOn(emitter, "addEventListener").mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Starts the app on a `device` from `createDevice`, and returns that device. */
export async function launchApp(device) {
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backButtonListeners);
  await renderAsync(<App services={device.services} />);
  return device;
}

/** Starts the app at Home with `data` stored, or as a fresh install if `data` is null. */
export function renderApp(data = {}) {
  return launchApp(createDevice(data));
}

/** Starts the app at Home with an open event, whose fields `event` overrides. */
export function renderEvent({ event, ...data } = {}) {
  return renderApp({ events: [buildEvent(event)], ...data });
}

export function renderKiosk(data) {
  return renderEvent({ kiosk: { isLocked: true }, ...data });
}

/** Force-quits the app and starts it again with a new store. */
export async function relaunchApp(device) {
  await screen.unmountAsync();
  device.asyncStorage.restartProcess();
  await launchApp(device);
}

/** Reads what the next launch would load, with the current event's leads as `leads`. */
export async function readDeviceData(device) {
  const data = await readStoredData(device.asyncStorage);
  return { ...data, leads: data.leadPages.flat() };
}

export function setAppState(appState) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Resolves with false if no listener handled the press, in which case Android closes the app. */
export function pressAndroidBack() {
  return act(async () => [...backButtonListeners].reverse().some((listener) => listener()));
}

export function countNativeListeners() {
  return appStateListeners.size + backButtonListeners.size;
}
