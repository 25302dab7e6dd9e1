import { createThemedStyles } from "../../../styles/useTheme";

export const useComposerStyles = createThemedStyles(colors => ({
  composer: {
    // When the keyboard leaves too little height, the top is clipped and Send stays visible.
    flexShrink: 1,
    overflow: "hidden",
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
  }
}));
