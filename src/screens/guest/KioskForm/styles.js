import { createStyles } from "../../../theme/createStyles";
import { radii, sizes, spacing } from "../../../theme/tokens";

const CARD_PADDING = 20;

// It extends upwards, so that it does not take taps from the email field below.
export const LINK_HIT_SLOP = { top: 24, bottom: 6, left: 12, right: 12 };

export const useLayoutStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  hiddenCorner: { position: "absolute", top: 0, left: 0 },
  topBar: { minHeight: 64, flexDirection: "row", alignItems: "center", gap: spacing.md },
  payButton: { minHeight: sizes.touchTarget, borderRadius: radii.pill },

  hero: { flexGrow: 1, justifyContent: "center" },
  collapsedHero: { height: 0, opacity: 0 },
  heroWheel: { position: "absolute", top: 0, height: "100%", justifyContent: "center" },
  sheet: {
    paddingHorizontal: CARD_PADDING,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
  },

  columns: { flex: 1, flexDirection: "row", gap: spacing.xl, overflow: "hidden" },
  headlineColumn: { gap: spacing.xs },
  headlineWheel: { alignItems: "center" },
  formColumn: { flex: 1 },
  centeredContent: { flexGrow: 1, justifyContent: "center" },
  card: {
    paddingHorizontal: CARD_PADDING,
    paddingTop: spacing.md,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  tabletCard: { paddingTop: CARD_PADDING, paddingBottom: spacing.xs },
}));

export const useFieldStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: "row", gap: spacing.md },
  underlined: { textDecorationLine: "underline" },
  fields: { gap: 6 },
  spaciousFields: { gap: 10 },
  clearButton: { position: "absolute", top: 0, right: 0 },

  chipScroller: { marginRight: -CARD_PADDING },
  chips: { gap: spacing.sm, paddingRight: CARD_PADDING },
  chip: {
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  notice: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  noticeMessage: { fontSize: 14 },

  checkboxRow: {
    minHeight: sizes.control,
    alignSelf: "stretch",
    gap: spacing.md,
    paddingVertical: 2,
  },
  checkbox: { borderRadius: 8 },
  uncheckedBox: { borderWidth: 2, borderColor: colors.controlOutline },

  submitButton: { minHeight: 58, borderRadius: radii.card },
  submitLabel: { fontSize: 19, lineHeight: 26 },
  choices: { gap: 6 },
  choiceRow: { flexDirection: "row", alignItems: "center" },
  choiceButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  choiceLabel: { fontSize: 15 },
  rulesLink: { minHeight: sizes.touchTarget, justifyContent: "center" },
}));
