import * as Brightness from "expo-brightness";
import { launchImageLibraryAsync } from "expo-image-picker";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { Platform } from "react-native";
import { createFakeBilling } from "../../dev/billing.fake";
import { buildStorageEntries } from "../../dev/records";
import { deviceServices } from "../../src/services";
import { createFaultyStorage } from "./createFaultyStorage";
import { createMemoryFileStore } from "./createMemoryFileStore";

export const SYSTEM_BRIGHTNESS = 0.8;

function connectNativeMocks(device) {
  Brightness.getBrightnessAsync.mockImplementation(async () => device.brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (level) => {
    device.brightness = level;
  });
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    if (Platform.OS === "android") {
      device.brightness = SYSTEM_BRIGHTNESS;
    }
  });
  activateKeepAwakeAsync.mockImplementation(async (tag) => device.keepAwakeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => device.keepAwakeTags.delete(tag));
  getEnrolledLevelAsync.mockImplementation(async () =>
    device.hasPasscode ? SecurityLevel.SECRET : SecurityLevel.NONE,
  );
  authenticateAsync.mockImplementation(async () => ({
    success: device.hasPasscode && device.isPasscodeAccepted,
  }));
  launchImageLibraryAsync.mockImplementation(async () =>
    device.pickedImageUri === null
      ? { canceled: true, assets: null }
      : { canceled: false, assets: [{ uri: device.pickedImageUri }] },
  );
}

/**
 * Creates everything that outlives the app's process. `data` is as for `buildStorageEntries`, or
 * null for a fresh install. A test sets the plain fields to arrange and reads them to assert.
 */
export function createDevice(data) {
  const sharedFiles = [];
  const onShare = (file) => sharedFiles.push(file);
  const standIns = {
    asyncStorage: createFaultyStorage(data === null ? [] : buildStorageEntries(data)),
    billing: createFakeBilling(),
    cacheFiles: createMemoryFileStore({ onShare }),
    documentFiles: createMemoryFileStore({ onShare }),
  };
  const device = {
    ...standIns,
    services: { ...deviceServices, ...standIns },
    /** Each is `{ name, text }`. */
    sharedFiles,
    brightness: SYSTEM_BRIGHTNESS,
    keepAwakeTags: new Set(),
    hasPasscode: true,
    isPasscodeAccepted: true,
    pickedImageUri: null,
  };
  connectNativeMocks(device);
  return device;
}
