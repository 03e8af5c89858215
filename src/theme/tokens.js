/** Colors that are the same in every color scheme and kiosk theme. */
const fixedColors = {
  white: "#FFFFFF",
  black: "#000000",
  scrim: "rgba(11, 15, 38, 0.72)",
  glass: "rgba(255, 255, 255, 0.14)",
  glassOutline: "rgba(255, 255, 255, 0.3)",
  onKiosk: "#FFFFFF",
  onKioskVariant: "#EDEFFA",
  kioskAccent: "#FFC94D",
  onKioskAccent: "#171D4B",
  bulb: "#FFF6E0",
  onDim: "#8A93B2",
  rating: "#F2A900",
};

const midnightColors = {
  kioskBackground: "#171D4B",
  kioskGradientCenter: "#4F5FE0",
  kioskCaption: "#93D9F4",
  wheelRim: "#2B3590",
  wheelOutline: "#7284FD",
};

export const lightColors = {
  ...fixedColors,
  ...midnightColors,
  primary: "#4F5FE0",
  onPrimary: "#FFFFFF",
  primaryContainer: "#EEF1FF",
  summaryBackground: "#4F5FE0",
  onSummaryBackground: "#FFFFFF",
  background: "#F4F7FD",
  surface: "#FFFFFF",
  onSurface: "#273568",
  onSurfaceVariant: "#5B6488",
  divider: "#E3E9F7",
  outline: "#C9D3F5",
  controlOutline: "#8A93B2",
  success: "#117040",
  successContainer: "#E7F7EE",
  warning: "#8A5200",
  warningContainer: "#FFF4E0",
  error: "#C22F35",
  errorContainer: "#FDECEC",
};

export const darkColors = {
  ...fixedColors,
  ...midnightColors,
  primary: "#8494FF",
  onPrimary: "#0F1424",
  primaryContainer: "#262D52",
  summaryBackground: "#3A47B5",
  onSummaryBackground: "#FFFFFF",
  background: "#0F1424",
  surface: "#181E33",
  onSurface: "#E6E9FF",
  onSurfaceVariant: "#A3AAC8",
  divider: "#2A3354",
  outline: "#3A4570",
  controlOutline: "#7A82A3",
  success: "#3DD68C",
  successContainer: "#13301F",
  warning: "#F5A524",
  warningContainer: "#3A2A0D",
  error: "#FF8588",
  errorContainer: "#3A1618",
};

function buildKioskTheme(label, colors) {
  return { label, colors: { ...lightColors, ...colors, primary: colors.kioskGradientCenter } };
}

/** Guest screens use one of these, whatever the system's color scheme. */
export const kioskThemes = {
  midnight: buildKioskTheme("Midnight", midnightColors),
  forest: buildKioskTheme("Forest", {
    kioskBackground: "#0B2E24",
    kioskGradientCenter: "#147A55",
    kioskCaption: "#B4F0D2",
    wheelRim: "#11513C",
    wheelOutline: "#45B889",
    primaryContainer: "#E9F7F0",
  }),
  berry: buildKioskTheme("Berry", {
    kioskBackground: "#3A0F35",
    kioskGradientCenter: "#B02A7D",
    kioskCaption: "#FFCBE6",
    wheelRim: "#6C1B58",
    wheelOutline: "#E066B0",
    primaryContainer: "#FCEDF6",
  }),
  ember: buildKioskTheme("Ember", {
    kioskBackground: "#3B140C",
    kioskGradientCenter: "#B8431C",
    kioskCaption: "#FFD9B8",
    wheelRim: "#742812",
    wheelOutline: "#EE8552",
    primaryContainer: "#FFF1E9",
  }),
  charcoal: buildKioskTheme("Charcoal", {
    kioskBackground: "#14161B",
    kioskGradientCenter: "#4C5566",
    kioskCaption: "#F3DFAE",
    wheelRim: "#2C313C",
    wheelOutline: "#8791A5",
    primaryContainer: "#EFF1F5",
  }),
};

/** Opacities of the backdrop's layers. Its brightest point must keep text at 4.5:1. */
export const backdropOpacity = { gradient: 0.62, rays: 0.035 };

export const sliceColors = [
  { fill: "#4F5FE0", label: "#FFFFFF" },
  { fill: "#93D9F4", label: "#171D4B" },
  { fill: "#FF8A7A", label: "#171D4B" },
  { fill: "#FFF6E0", label: "#171D4B" },
  { fill: "#7BE0B5", label: "#171D4B" },
  { fill: "#FFC94D", label: "#171D4B" },
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 6, control: 12, card: 16, dialog: 24, pill: 999 };

export const sizes = {
  touchTarget: 48,
  control: 52,
  tabletBreakpoint: 600,
  contentMaxWidth: 640,
  twoColumnMaxWidth: 1040,
};

export const fonts = {
  medium: "PlusJakartaSans_500Medium",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
};

export const typography = {
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  title: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  figure: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
};

export const shadows = {
  card: "0 1px 4px rgba(23, 29, 75, 0.06)",
  dialog: "0 12px 40px rgba(11, 15, 38, 0.35)",
};

export const opacity = { pressed: 0.7, disabled: 0.45 };
