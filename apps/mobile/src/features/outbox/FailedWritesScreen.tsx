import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useStore } from "zustand";
import { StackScreen } from "../../components/StackScreen";
import { EmptyState } from "../../components/ui/EmptyState";
import { useWorkspace } from "../../hooks/useWorkspace";
import { FailedWriteRow } from "./FailedWriteRow";

export function FailedWritesScreen(): ReactElement {
  const { t } = useTranslation();
  const failedEntries = useStore(useWorkspace().outbox.entries).flatMap(
    ({ errorCode, ...entry }) => (errorCode ? [{ ...entry, errorCode }] : [])
  );
  return (
    <StackScreen title={t("outbox.title")}>
      <FlashList
        keyExtractor={entry => entry.id}
        data={failedEntries}
        ItemSeparatorComponent={() => <Divider />}
        ListEmptyComponent={
          <EmptyState icon="circle-check" text={t("outbox.empty")} />
        }
        renderItem={({ item }) => <FailedWriteRow entry={item} />}
      />
    </StackScreen>
  );
}
