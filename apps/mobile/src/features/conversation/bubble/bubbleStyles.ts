import type { Records } from "@trato/shared/api";
import type { ColorName } from "../../../styles/theme";
import { createThemedStyles } from "../../../styles/useTheme";

export const THREAD_GUTTER = 14;
const MAX_WIDTH_PERCENT = 78;
const HORIZONTAL_PADDING = 10;

export const useBubbleStyles = createThemedStyles(colors => ({
  bubble: {
    gap: 4,
    maxWidth: `${MAX_WIDTH_PERCENT}%`,
    paddingHorizontal: HORIZONTAL_PADDING,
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

/** Returns the width inside the widest bubble of a thread that is `threadWidth` wide. */
export function getMaxContentWidth(threadWidth: number): number {
  const rowWidth = threadWidth - 2 * THREAD_GUTTER;
  return (rowWidth * MAX_WIDTH_PERCENT) / 100 - 2 * HORIZONTAL_PADDING;
}

/** Returns the color of secondary text on the bubble of `message`. */
export function getDetailColor(message: Records["message"]): ColorName {
  if (message.kind === "note") return "warning";
  return message.direction === "out" ? "outgoingDetail" : "textTertiary";
}
