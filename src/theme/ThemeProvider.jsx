import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { darkColors, kioskThemes, lightColors } from "./tokens";

const ColorsContext = createContext(lightColors);

export function SystemThemeProvider({ children }) {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function KioskThemeProvider({ themeId, children }) {
  return <ColorsContext value={kioskThemes[themeId].colors}>{children}</ColorsContext>;
}

export function useColors() {
  return useContext(ColorsContext);
}
