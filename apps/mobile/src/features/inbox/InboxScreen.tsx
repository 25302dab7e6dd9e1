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
import type { TabRouteProps } from "../../navigation/routes";
import { ChannelFilterSheet } from "./ChannelFilterSheet";
import { ConversationRow } from "./ConversationRow";
import { useConversationList, type InboxFilter } from "./useConversationList";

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
  const [channelId, setChannelId] = useState<string | null>(null);
  const [isChoosingChannel, setIsChoosingChannel] = useState(false);
  const conversations = useConversationList(filter, channelId);
  const refreshProps = usePullToRefresh(conversations.reload);
  const now = useCurrentTime();

  return (
    <TabScreen
      title={t("inbox.title")}
      actions={
        <IconButton
          icon="list-filter"
          variant={channelId ? "tinted" : "outlined"}
          label={t("inbox.channelFilter")}
          onPress={() => setIsChoosingChannel(true)}
        />
      }
    >
      <ChipRow>
        {FILTERS.map(item => (
          <Chip
            key={item}
            label={t(`inbox.filters.${item}`)}
            isSelected={item === filter}
            onPress={() => navigation.setParams({ filter: item })}
          />
        ))}
      </ChipRow>
      <FlashList
        key={`${filter}:${channelId}`}
        data={conversations.items}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item }) => (
          <ConversationRow conversation={item} now={now} />
        )}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <LoadPlaceholder
            source={conversations}
            emptyIcon="message-circle"
            emptyText={t(`inbox.empty.${filter}`)}
          />
        }
        // Anchoring would hide a conversation that moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={conversations.showMore}
        {...refreshProps}
      />
      {isChoosingChannel && (
        <ChannelFilterSheet
          selectedId={channelId}
          onSelect={setChannelId}
          onClose={() => setIsChoosingChannel(false)}
        />
      )}
    </TabScreen>
  );
}
