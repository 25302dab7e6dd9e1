import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useStore } from "zustand";
import { StackScreen } from "../../components/StackScreen";
import { EmptyState } from "../../components/ui/EmptyState";
import { Text } from "../../components/ui/Text";
import { useWorkspace } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";
import { FailureActions } from "./FailureActions";

export function FailedWritesScreen(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const failures = useStore(outbox.entries).flatMap(
    ({ id, summary, errorCode }) =>
      errorCode ? [{ id, summary, errorCode }] : []
  );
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
