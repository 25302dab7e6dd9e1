import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Spinner } from "../../components/ui/Spinner";
import type { SyncedList } from "../../hooks/useSyncedList";
import { MIN_TARGET_SIZE } from "../../styles/theme";
import { THREAD_PAGE_SIZE } from "./useThread";

/** The top of a thread. Its height is constant, so that a load does not move the messages. */
export function OlderMessagesStatus({
  thread
}: {
  thread: SyncedList<Records["message"]>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      {thread.isLoading && thread.items.length >= THREAD_PAGE_SIZE && (
        <Spinner aria-label={t("common.loading")} />
      )}
      {thread.errorCode !== null && (
        <Button
          isCompact
          variant="neutral"
          label={t("conversation.loadOlder")}
          onPress={() => void thread.reload()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TARGET_SIZE + 8
  }
});
