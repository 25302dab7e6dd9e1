import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode
} from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { DARK_THEME, GUTTER, MAX_COMPACT_FONT_SCALE } from "../../styles/theme";
import { createThemedStyles, ThemeContext } from "../../styles/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TOAST_DURATION_MS = 5000;

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext);
}

/** Sheets use the same portal host, so whichever of a toast and a sheet is newer is on top. */
export function ToastProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <Portal.Host>
        {children}
        {toast && (
          <Portal key={toast.text}>
            {/* Dark in both themes: a white toast is hard to see above white rows and bubbles. */}
            <ThemeContext value={DARK_THEME}>
              <ToastBar {...toast} onClose={() => setToast(null)} />
            </ThemeContext>
          </Portal>
        )}
      </Portal.Host>
    </ToastContext>
  );
}

function ToastBar({
  text,
  action,
  onClose
}: Toast & { onClose: () => void }): ReactElement {
  const styles = useStyles();

  function handleActionPress(): void {
    onClose();
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={styles.position}>
      <View style={styles.toast}>
        <Text variant="detail" numberOfLines={6} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <Text
              variant="title"
              color="accent"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  position: { position: "absolute", left: GUTTER, right: GUTTER, bottom: 112 },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.muted,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.2)"
  },
  text: { flex: 1, marginHorizontal: GUTTER, marginVertical: 12 },
  action: { justifyContent: "center", paddingRight: GUTTER }
}));
