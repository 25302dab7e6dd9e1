import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { Text } from "../../components/ui/Text";
import { describeError } from "../../i18n/describeError";

export interface RecoveryAction {
  label: string;
  onPress: () => void;
}

interface Props {
  errorCode: string;
  /** An action that helps more than Retry. */
  recoveryAction?: RecoveryAction;
  /** Omitted when a retry cannot succeed. */
  onRetry?: () => void;
  onDiscard: () => void;
}

/** Why a write failed, with Retry and Discard. */
export function FailureActions({
  errorCode,
  recoveryAction,
  onRetry,
  onDiscard
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  function confirmDiscard(): void {
    confirmAction({
      title: t("outbox.discardTitle"),
      message: t("outbox.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
      onConfirm: onDiscard
    });
  }

  return (
    <View style={styles.container}>
      <Text variant="notice" color="danger">
        {describeError(t, errorCode)}
      </Text>
      {recoveryAction && <Button isCompact {...recoveryAction} />}
      <View style={styles.buttons}>
        {onRetry && (
          <View style={styles.button}>
            <Button
              isCompact
              variant="secondary"
              label={t("common.retry")}
              onPress={onRetry}
            />
          </View>
        )}
        <View style={styles.button}>
          <Button
            isCompact
            variant="neutral"
            label={t("common.discard")}
            onPress={confirmDiscard}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 }
});
