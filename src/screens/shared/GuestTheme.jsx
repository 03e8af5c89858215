import { TextScaleContext } from "../../theme/textScale";
import { KioskThemeProvider } from "../../theme/ThemeProvider";
import { useWindowLayout } from "../../theme/useWindowLayout";
import { useStoreState } from "./AppProvider";

const TABLET_TEXT_SCALE = 1.2;

export default function GuestTheme({ children }) {
  const themeId = useStoreState((state) => state.branding.themeId);
  const { isTablet } = useWindowLayout();
  return (
    <KioskThemeProvider themeId={themeId}>
      <TextScaleContext value={isTablet ? TABLET_TEXT_SCALE : 1}>{children}</TextScaleContext>
    </KioskThemeProvider>
  );
}
