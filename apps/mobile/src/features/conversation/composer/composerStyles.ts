import { createThemedStyles } from "../../../styles/useTheme";

export const useComposerStyles = createThemedStyles(colors => ({
  composer: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 6,
    padding: 8
  },
  pill: { flex: 1, borderRadius: 24, backgroundColor: colors.surface },
  inputRow: { flexDirection: "row", alignItems: "flex-end" },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 132,
    paddingHorizontal: 0,
    paddingVertical: 11
  },
  /** A row above the input, inside the pill. */
  accessory: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 10,
    paddingLeft: 14
  },
  fill: { flex: 1 }
}));
