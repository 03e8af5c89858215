// Lengths are fractions of the radius of the wheel's face.
const LABEL_OUTER_RADIUS = 0.9;
const LABEL_INNER_RADIUS = 0.28;
const NARROW_SLICE_INNER_RADIUS = 0.4;
const MAX_LABEL_HEIGHT = 0.42;
const FONT_SIZES = [0.115, 0.105, 0.095, 0.085, 0.075, 0.066, 0.058];

const MAX_WIDE_SLICE_COUNT = 8;
const LINE_HEIGHT_EM = 1.2;

// Advance widths in Plus Jakarta Sans ExtraBold, rounded up by class. The first match applies.
const CHARACTER_CLASSES = [
  { pattern: /[ iIjl]/, widthEm: 0.29 },
  { pattern: /[frtJ1.,:;!'’()]/, widthEm: 0.43 },
  { pattern: /[mwMW%@#æÆœ—ЖМШЩЮ]/, widthEm: 1.07 },
  { pattern: /[CGOQ&]/, widthEm: 0.88 },
  { pattern: /[ADHNUV]/, widthEm: 0.74 },
  { pattern: /[acehknsuvxyzEFLTZ235679]/, widthEm: 0.61 },
  { pattern: /[!-~]/, widthEm: 0.7 },
  // The remaining Latin, Greek and Cyrillic characters.
  { pattern: /[\u00a1-\u052f]/, widthEm: 0.89 },
  // Kana and CJK ideographs.
  { pattern: /[\u3040-\u9fff]/, widthEm: 1.05 },
];
// The width of an emoji.
const FALLBACK_WIDTH_EM = 1.25;

// A line can break before a space, a kana or a CJK ideograph.
const LINE_BREAK_PATTERN = /(?=[ \u3040-\u9fff])/;

function estimateCharacterWidthEm(character) {
  // An accented letter is as wide as its base letter, which NFD puts first.
  const [baseCharacter] = character.normalize("NFD");
  const characterClass = CHARACTER_CLASSES.find(({ pattern }) => pattern.test(baseCharacter));
  return characterClass?.widthEm ?? FALLBACK_WIDTH_EM;
}

function estimateWidthEm(text) {
  return Array.from(text, estimateCharacterWidthEm).reduce((sum, width) => sum + width, 0);
}

/** Counts the lines of `label` when wrapped. A segment wider than a line gives Infinity. */
function countWrappedLines(label, lineWidthEm) {
  const lines = [];
  for (const segment of label.split(LINE_BREAK_PATTERN)) {
    if (estimateWidthEm(segment.trim()) > lineWidthEm) {
      return Infinity;
    }
    const extendedLine = `${lines.at(-1)}${segment}`;
    if (lines.length > 0 && estimateWidthEm(extendedLine) <= lineWidthEm) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(segment.trim());
    }
  }
  return lines.length;
}

/**
 * Lays `label` out in a rectangle that lies along the radius, wholly inside its slice. It takes
 * the largest font size at which the label fits; past the smallest, `maxLineCount` truncates it.
 */
export function layOutSliceLabel({ label, slotCount, faceRadius }) {
  const innerRadius =
    slotCount > MAX_WIDE_SLICE_COUNT ? NARROW_SLICE_INNER_RADIUS : LABEL_INNER_RADIUS;
  const width = LABEL_OUTER_RADIUS - innerRadius;
  const height = Math.min(2 * innerRadius * Math.tan(Math.PI / slotCount), MAX_LABEL_HEIGHT);
  const getMaxLineCount = (fontSize) => Math.floor(height / (fontSize * LINE_HEIGHT_EM));
  const fontSize =
    FONT_SIZES.find((size) => countWrappedLines(label, width / size) <= getMaxLineCount(size)) ??
    FONT_SIZES.at(-1);

  return {
    centerRadius: (innerRadius + width / 2) * faceRadius,
    width: width * faceRadius,
    height: height * faceRadius,
    fontSize: fontSize * faceRadius,
    lineHeight: fontSize * LINE_HEIGHT_EM * faceRadius,
    maxLineCount: getMaxLineCount(fontSize),
  };
}
