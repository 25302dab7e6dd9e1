import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { TabScreen } from "../../components/TabScreen";
import { Chip, ChipRow } from "../../components/ui/Chip";
import { RowDivider } from "../../components/ui/Divider";
import { IconButton } from "../../components/ui/IconButton";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useRecord } from "../../hooks/useRecords";
import type { TabRouteProps } from "../../navigation/routes";
import { NewConversationButton } from "../contacts/NewConversationButton";
import { TransferSheet } from "../conversation/TransferSheet";
import { ActiveFilterBar } from "./ActiveFilterBar";
import { InboxFilterSheet } from "./InboxFilterSheet";
import { InboxRow } from "./InboxRow";
import type { InboxFilter, InboxScope } from "./inboxQuery";
import { useConversationList } from "./useConversationList";
import { useThreadPrefetch } from "./useThreadPrefetch";

const DEFAULT_SCOPE: InboxScope = { channelId: null, status: null };

const FILTERS: InboxFilter[] = [
  "all",
  "mine",
  "unassigned",
  "unread",
  "unanswered"
];

export function InboxScreen({
  route,
  navigation
}: TabRouteProps<"Inbox">): ReactElement {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? "all";
  const [scope, setScope] = useState(DEFAULT_SCOPE);
  const isScoped = scope.channelId !== null || scope.status !== null;
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const [transferId, setTransferId] = useState<string | null>(null);
  const transferConversation = useRecord("conversation", transferId);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const conversations = useConversationList(filter, scope);
  useThreadPrefetch(conversations.items);
  const refreshProps = usePullToRefresh(conversations.reload);
  const now = useCurrentTime();

  return (
    <TabScreen
      title={t("inbox.title")}
      actions={
        <>
          <NewConversationButton />
          <IconButton
            icon="list-filter"
            variant={isScoped ? "tinted" : "outlined"}
            label={t("inbox.filter")}
            onPress={() => setIsChoosingScope(true)}
          />
        </>
      }
    >
      <ChipRow selectedIndex={FILTERS.indexOf(filter)}>
        {FILTERS.map(item => (
          <Chip
            key={item}
            label={t(`inbox.filters.${item}`)}
            isSelected={item === filter}
            onPress={() => navigation.setParams({ filter: item })}
          />
        ))}
      </ChipRow>
      {isScoped && (
        <ActiveFilterBar
          scope={scope}
          onClear={() => setScope(DEFAULT_SCOPE)}
        />
      )}
      <FlashList
        key={`${filter}:${scope.channelId}:${scope.status}`}
        data={conversations.items}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item }) => (
          <InboxRow
            conversation={item}
            now={now}
            showsWait={filter === "unanswered"}
            isSwiped={item.id === swipedId}
            onSwipe={setSwipedId}
            onTransfer={setTransferId}
          />
        )}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <LoadPlaceholder
            source={conversations}
            emptyIcon="message-circle"
            emptyText={t(`inbox.empty.${isScoped ? "scoped" : filter}`)}
          />
        }
        // Anchoring would hide a conversation that moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onScrollBeginDrag={() => setSwipedId(null)}
        onEndReached={conversations.showMore}
        {...refreshProps}
      />
      {isChoosingScope && (
        <InboxFilterSheet
          scope={scope}
          onChange={setScope}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
      {transferConversation && (
        <TransferSheet
          conversation={transferConversation}
          onClose={() => setTransferId(null)}
        />
      )}
    </TabScreen>
  );
}
