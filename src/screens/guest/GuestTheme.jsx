import { KioskThemeProvider } from "../../theme/ThemeProvider";
import { useStoreState } from "../shared/AppProvider";

export default function GuestTheme({ children }) {
  const themeId = useStoreState((state) => state.branding.themeId);
  return <KioskThemeProvider themeId={themeId}>{children}</KioskThemeProvider>;
}
