import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useStore } from "zustand";
import { StackScreen } from "../../components/StackScreen";
import { EmptyState } from "../../components/ui/EmptyState";
import { Text } from "../../components/ui/Text";
import type { LocalChange } from "../../data/localChanges";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { StackRouteProps } from "../../navigation/routes";
import { GUTTER } from "../../styles/theme";
import { FailureActions, type RecoveryAction } from "./FailureActions";

export function FailedWritesScreen({
  navigation
}: StackRouteProps<"FailedWrites">): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const failures = useStore(outbox.entries).flatMap(
    ({ id, summary, changes, errorCode }) =>
      errorCode ? [{ id, summary, changes, errorCode }] : []
  );

  function getRecoveryAction([change]: LocalChange[]):
    RecoveryAction | undefined {
    if (change?.recordType !== "message" || change.action !== "create")
      return undefined;
    const { conversation_id: conversationId, id: messageId } = change.fields;
    return {
      label: t("outbox.openConversation"),
      onPress: () =>
        navigation.navigate("Conversation", { conversationId, messageId })
    };
  }

  return (
    <StackScreen title={t("outbox.title")}>
      <FlatList
        data={failures}
        ItemSeparatorComponent={() => <Divider />}
        ListEmptyComponent={
          <EmptyState icon="circle-check" text={t("outbox.empty")} />
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <Text selectable>{item.summary}</Text>
            <FailureActions
              errorCode={item.errorCode}
              recoveryAction={getRecoveryAction(item.changes)}
              onRetry={() => outbox.retryEntry(item.id)}
              onDiscard={() => outbox.discardEntry(item.id)}
            />
          </View>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ row: { gap: 4, padding: GUTTER } });
