import { createFakeBilling } from "../billing.fake";
import BrowserDatePicker from "./BrowserDatePicker";
import { createBrowserFileStore } from "./createBrowserFileStore";

async function setPageBrightness(level) {
  document.body.style.filter = level < 1 ? `brightness(${0.7 + level * 0.3})` : "";
}

/** Stand-ins for what a browser lacks, configured by the URL's `searchParams`. */
export function createBrowserServices(searchParams) {
  const hasPasscode = searchParams.get("passcode") !== "none";
  return {
    billing: createFakeBilling(searchParams.get("billing") ?? undefined),
    brightness: {
      getLevel: async () => 1,
      setLevel: setPageBrightness,
      restoreLevel: setPageBrightness,
    },
    cacheFiles: createBrowserFileStore("cache"),
    DatePicker: BrowserDatePicker,
    deviceAuthentication: {
      isAvailable: async () => hasPasscode,
      authenticate: async (message) => hasPasscode && window.confirm(`Device passcode: ${message}`),
    },
    documentFiles: createBrowserFileStore("document"),
    keepAwake: {
      async acquire() {
        if (searchParams.get("keepAwake") === "fail") {
          throw new Error('URL parameter keepAwake is "fail"');
        }
      },
      release: async () => {},
    },
  };
}
