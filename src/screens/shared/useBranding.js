import { getLogoUri } from "../../store/filePaths";
import { useServices, useStoreState } from "./AppProvider";

/** Returns the stored branding, plus `logoUri`, which is null without a logo. */
export function useBranding() {
  const { documentFiles } = useServices();
  const branding = useStoreState((state) => state.branding);
  return { ...branding, logoUri: getLogoUri(documentFiles, branding.logoFileName) };
}
