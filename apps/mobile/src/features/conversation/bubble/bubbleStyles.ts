import type { Records } from "@trato/shared/api";
import type { ColorName } from "../../../styles/theme";
import { createThemedStyles } from "../../../styles/useTheme";

export const useBubbleStyles = createThemedStyles(colors => ({
  bubble: {
    gap: 4,
    maxWidth: "78%",
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: colors.surface,
    boxShadow: "0 1px 1px rgba(0, 0, 0, 0.08)"
  },
  outgoing: { backgroundColor: colors.outgoingBubble },
  note: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.warning,
    backgroundColor: colors.warningTint
  }
}));

/** Returns the color of secondary text on the bubble of `message`. */
export function getDetailColor(message: Records["message"]): ColorName {
  if (message.kind === "note") return "warning";
  return message.direction === "out" ? "outgoingDetail" : "textTertiary";
}
