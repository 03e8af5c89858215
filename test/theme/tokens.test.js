import { getSliceColors } from "../../src/theme/getSliceColors";
import {
  backdropOpacity,
  darkColors,
  kioskThemes,
  lightColors,
  sliceColors,
} from "../../src/theme/tokens";

const MIN_CONTRAST = 4.5;

const TEXT_AND_BACKGROUND_TOKENS = [
  ["onSurface", "background"],
  ["onSurfaceVariant", "background"],
  ["onSurfaceVariant", "surface"],
  ["onSurfaceVariant", "primaryContainer"],
  ["onPrimary", "primary"],
  ["onPrimary", "error"],
  ["primary", "surface"],
  ["primary", "primaryContainer"],
  ["onSummaryBackground", "summaryBackground"],
  ["success", "successContainer"],
  ["warning", "warningContainer"],
  ["error", "errorContainer"],
  ["onKioskAccent", "kioskAccent"],
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendChannels(bottom, top, opacity) {
  return bottom.map((channel, index) => channel * (1 - opacity) + top[index] * opacity);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST;
}

test.each([
  { label: "Light", colors: lightColors },
  { label: "Dark", colors: darkColors },
  ...Object.values(kioskThemes),
])("$label keeps 4.5:1 between text and its background", ({ colors }) => {
  const failingPairs = TEXT_AND_BACKGROUND_TOKENS.filter(([text, background]) =>
    hasLowContrast(colors[text], parseChannels(colors[background])),
  );

  expect(failingPairs).toEqual([]);
});

test.each(Object.values(kioskThemes))(
  "$label keeps 4.5:1 at the backdrop's brightest point",
  ({ colors }) => {
    const gradientCenter = blendChannels(
      parseChannels(colors.kioskBackground),
      parseChannels(colors.kioskGradientCenter),
      backdropOpacity.gradient,
    );
    const brightestPoint = blendChannels(gradientCenter, [1, 1, 1], backdropOpacity.rays);

    const failingTokens = ["onKiosk", "onKioskVariant", "kioskCaption"].filter((token) =>
      hasLowContrast(colors[token], brightestPoint),
    );

    expect(failingTokens).toEqual([]);
  },
);

test("every slice keeps 4.5:1 with its label", () => {
  expect(
    sliceColors.filter(({ fill, label }) => hasLowContrast(label, parseChannels(fill))),
  ).toEqual([]);
});

test.each([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
  "adjacent slices differ with %i slots",
  (slotCount) => {
    const fills = Array.from(
      { length: slotCount },
      (_, index) => getSliceColors(index, slotCount).fill,
    );

    expect(fills.filter((fill, index) => fill === fills.at(index - 1))).toEqual([]);
  },
);
