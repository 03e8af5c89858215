// Lengths are fractions of the radius of the wheel's face.
const LABEL_OUTER_RADIUS = 0.9;
const LABEL_INNER_RADIUS = 0.28;
const NARROW_SLICE_INNER_RADIUS = 0.4;
const MAX_LABEL_HEIGHT = 0.42;
const FONT_SIZES = [0.115, 0.105, 0.095, 0.085, 0.075, 0.066, 0.058];

const MAX_WIDE_SLICE_COUNT = 8;
const LINE_HEIGHT_EM = 1.2;

/** Estimates the advance width of `character` in Plus Jakarta Sans ExtraBold. */
function estimateCharacterWidthEm(character) {
  if (/[ .,:;!'|iIjl]/.test(character)) return 0.28;
  if (/[frt1-]/.test(character)) return 0.43;
  if (/[mwMW%@]/.test(character)) return 1.05;
  if (/[A-Z\d&#$]/.test(character)) return 0.74;
  // Code points past the Cyrillic block include CJK and emoji, which are full width.
  return character.codePointAt(0) > 0x52f ? 1.25 : 0.63;
}

function estimateWidthEm(text) {
  return Array.from(text, estimateCharacterWidthEm).reduce((sum, width) => sum + width, 0);
}

/** Counts the lines of `label` when wrapped at spaces. A word that overflows gives Infinity. */
function countWrappedLines(label, lineWidthEm) {
  const lines = [];
  for (const word of label.split(" ")) {
    if (estimateWidthEm(word) > lineWidthEm) {
      return Infinity;
    }
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateWidthEm(extendedLine) <= lineWidthEm) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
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
