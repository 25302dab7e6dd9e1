import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import {
  createContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
  type ReactNode
} from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, MIN_TARGET_SIZE } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { useConfirm } from "./ConfirmProvider";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const TOP_MARGIN = 24;

/** True inside a sheet, where a text field must tell the sheet to rise above the keyboard. */
export const IsInSheetContext = createContext(false);

interface Props {
  title: string;
  onClose: () => void;
  /** When true, closing asks before it discards what the user typed. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. `onClose` must unmount it. */
export function Sheet(props: Props): ReactElement | null {
  // The portal is above every screen, so the sheet would cover one that a notification opens.
  return useIsFocused() ? <VisibleSheet {...props} /> : null;
}

function VisibleSheet({
  title,
  onClose,
  hasUnsavedInput = false,
  children
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmAction = useConfirm();

  function requestClose(): void {
    if (!hasUnsavedInput) return onClose();
    confirmAction({
      title: t("common.discardInputTitle"),
      message: t("common.discardInputMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
      onConfirm: onClose
    });
  }

  // A layout effect runs before the content mounts, so a field with autoFocus keeps the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });
  // The newest listener runs first, so one subscription per sheet closes the topmost sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBackPress()
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Pressable
        accessible={false}
        aria-hidden
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <BottomSheet
        onClose={onClose}
        enablePanDownToClose={!hasUnsavedInput}

        backgroundComponent={null}
        handleComponent={null}
        style={styles.sheet}
        topInset={insets.top + TOP_MARGIN}
        keyboardBlurBehavior="restore"
        // Otherwise iOS reads the whole sheet as one element.
        accessible={false}
        accessibilityLabel={title}
      >
        <BottomSheetScrollView
          aria-modal
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[0]}
          contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
        >
          <View style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <Text
                role="heading"
                variant="title"
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton
                icon="x"
                label={t("common.close")}
                onPress={requestClose}
              />
            </View>
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    overflow: "hidden",
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    backgroundColor: colors.surface
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.divider
  },
  header: { paddingBottom: 4, backgroundColor: colors.surface },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: MIN_TARGET_SIZE + 4,
    paddingRight: 4
  },
  title: { flex: 1, marginVertical: 8, textAlign: "center" }
}));
