import { useServices } from "./AppProvider";

/**
 * Returns `authenticateOwner(promptMessage)`, which asks for the device's passcode or biometrics.
 * It resolves with "granted", "denied" or, on a device that has neither, "noPasscode".
 */
export function useOwnerAuthentication() {
  const { deviceAuthentication } = useServices();

  return async function authenticateOwner(promptMessage) {
    if (!(await deviceAuthentication.isAvailable())) {
      return "noPasscode";
    }
    return (await deviceAuthentication.authenticate(promptMessage)) ? "granted" : "denied";
  };
}
