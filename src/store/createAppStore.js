import { createStore } from "zustand/vanilla";
import { createStorage } from "../storage/createStorage.js";
import { DEFAULT_COLLECTIONS } from "../storage/format.js";
import { createBackupActions } from "./backupActions.js";
import { createBrandingActions } from "./brandingActions.js";
import { createBrightnessActions } from "./brightnessActions.js";
import { createClosingActions } from "./closingActions.js";
import { createDraftActions } from "./draftActions.js";
import { createDrawingActions } from "./drawingActions.js";
import { createEventActions } from "./eventActions.js";
import { createExportActions } from "./exportActions.js";
import { createKioskActions } from "./kioskActions.js";
import { createLeadActions } from "./leadActions.js";
import { createPaymentHandleActions } from "./paymentHandleActions.js";
import { createPersistence } from "./persistence.js";
import { createPinActions } from "./pinActions.js";
import { createSignUpActions } from "./signUpActions.js";
import { createStartupActions } from "./startupActions.js";
import { createUpgradeActions } from "./upgradeActions.js";
import { createWheelActions } from "./wheelActions.js";

const INITIAL_STATE = {
  ...DEFAULT_COLLECTIONS,
  leadPages: [],

  // The fields below are never stored.
  /** "loading", "ready", "failed" or "newerFormat". */
  loadStatus: "loading",
  unreadablePageIndexes: [],
  backupFiles: [],
  hasWriteFailed: false,
  hasKeepAwakeFailed: false,
  hasExitedKiosk: false,
  isNextGuestBuyer: false,
  isSignUpIncomplete: false,
  suspendedForms: {},
};

const ACTION_CREATORS = [
  createBackupActions,
  createBrandingActions,
  createBrightnessActions,
  createClosingActions,
  createDraftActions,
  createDrawingActions,
  createEventActions,
  createExportActions,
  createKioskActions,
  createLeadActions,
  createPaymentHandleActions,
  createPinActions,
  createSignUpActions,
  createStartupActions,
  createUpgradeActions,
  createWheelActions,
];

/**
 * Returns a zustand store with an `actions` object. Of `services` it uses `asyncStorage`,
 * `crypto`, `billing`, `brightness`, `cacheFiles` and `documentFiles`.
 */
export function createAppStore(services) {
  const store = createStore(() => INITIAL_STATE);
  const { getState, setState } = store;
  const storage = createStorage(services.asyncStorage);
  const persistence = createPersistence({ storage, getState, setState });

  const actions = {};
  const context = { ...persistence, actions, services, storage, getState, setState };
  for (const createActions of ACTION_CREATORS) {
    Object.assign(actions, createActions(context));
  }
  return { ...store, actions };
}
