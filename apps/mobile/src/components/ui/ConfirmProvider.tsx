import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode
} from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View
} from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { Button } from "./Button";
import { Text } from "./Text";

const MAX_HEIGHT_FRACTION = 0.85;

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

const ConfirmContext = createContext<
  ((confirmation: Confirmation) => void) | null
>(null);

/** Returns the function that opens a confirmation dialog. */
export function useConfirm(): (confirmation: Confirmation) => void {
  return useRequiredContext(ConfirmContext);
}

export function ConfirmProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  // On iOS, a percentage would refer to the dialog's own shadow layer instead of the window.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const closeDialog = (): void => setConfirmation(null);

  return (
    <ConfirmContext value={setConfirmation}>
      {children}
      {confirmation && (
        <Portal>
          <Dialog visible onDismiss={closeDialog} style={{ maxHeight }}>
            <View
              role="alertdialog"
              aria-label={confirmation.title}
              style={styles.content}
            >
              <ScrollView style={styles.texts}>
                <Text role="heading" variant="heading">
                  {confirmation.title}
                </Text>
                <Text color="textSecondary" style={styles.message}>
                  {confirmation.message}
                </Text>
              </ScrollView>
              <Button
                isCompact
                variant={confirmation.isDestructive ? "danger" : "primary"}
                label={confirmation.confirmLabel}
                onPress={() => {
                  closeDialog();
                  confirmation.onConfirm();
                }}
              />
              <Button
                isCompact
                variant="neutral"
                label={t("common.cancel")}
                onPress={closeDialog}
              />
            </View>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: 8, paddingHorizontal: 24, paddingBottom: 24 },
  texts: { marginBottom: 12 },
  message: { marginTop: 8 }
});
