const lightColors = {
  background: "#FFFFFF",
  surface: "#FFFFFF",
  muted: "#F0F2F5",
  text: "#111B21",
  textSecondary: "#54656F",
  textTertiary: "#5E6E78",
  accent: "#007560",
  onAccent: "#FFFFFF",
  accentTint: "rgba(0, 168, 132, 0.1)",
  danger: "#B91C1C",
  dangerTint: "rgba(239, 68, 68, 0.15)",
  success: "#067647",
  successTint: "rgba(18, 183, 106, 0.15)",
  warning: "#92400E",
  warningTint: "#FEF3C7",
  border: "rgba(148, 163, 184, 0.22)",
  divider: "rgba(148, 163, 184, 0.35)",
  backdrop: "rgba(0, 0, 0, 0.4)",
  wallpaper: "#E5DDD5",
  outgoingBubble: "#D9FDD3",
  outgoingDetail: "#54656F",
  readReceipt: "#0369A1",
  onAvatar: "#FFFFFF"
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: "#111B21",
  surface: "#202C33",
  muted: "#2A3942",
  text: "#E9EDEF",
  textSecondary: "#AEBAC1",
  textTertiary: "#9AA8B1",
  accent: "#06CF9C",
  onAccent: "#111B21",
  accentTint: "rgba(0, 168, 132, 0.16)",
  danger: "#F87171",
  dangerTint: "rgba(239, 68, 68, 0.13)",
  success: "#22C55E",
  successTint: "rgba(34, 197, 94, 0.14)",
  warning: "#FBBF24",
  warningTint: "rgba(251, 191, 36, 0.2)",
  border: "rgba(255, 255, 255, 0.08)",
  divider: "rgba(255, 255, 255, 0.12)",
  backdrop: "rgba(0, 0, 0, 0.6)",
  wallpaper: "#0B141A",
  outgoingBubble: "#005C4B",
  outgoingDetail: "#B8CFCA",
  readReceipt: "#7DD3FC",
  onAvatar: "#FFFFFF"
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
export const DARK_THEME: Theme = { isDark: true, colors: darkColors };

export const AVATAR_COLORS = [
  "#D92D20",
  "#B45309",
  "#15803D",
  "#0E7490",
  "#5856D6"
];
export const CHANNEL_COLORS = {
  whatsapp: "#128C4A",
  instagram: "#C13584",
  messenger: "#0866FF",
  webchat: "#5E6E78"
};

export const GUTTER = 16;
export const MIN_TARGET_SIZE = 44;
/** Limits the system's font scale for a short text that shares its line or has a fixed width. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
