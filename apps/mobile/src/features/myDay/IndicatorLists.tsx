import { FlashList } from "@shopify/flash-list";
import type { Schemas } from "@trato/shared/api";
import { startOfMonth } from "date-fns/startOfMonth";
import { subHours } from "date-fns/subHours";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { RowDivider } from "../../components/ui/Divider";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useSyncedList, type SyncedList } from "../../hooks/useSyncedList";
import { buildRequest } from "../../services/api/requests";
import { FollowUpDivider, FollowUpRow } from "../followUps/FollowUpRow";
import { ConversationRow } from "../inbox/ConversationRow";
import { CARD_ORDER } from "../pipeline/boardRequests";
import { LoadFailureNotice } from "../records/LoadFailureNotice";
import type { Indicator } from "./useIndicators";
import { useOpenFollowUps } from "./useOpenFollowUps";
import {
  buildScopeCondition,
  useScopeOwnerId,
  type Scope
} from "./useScopeOwnerId";
import { useWonStageIds } from "./useWonStageIds";
import { WonCardRow } from "./WonCardRow";

const PAGE_SIZE = 40;
const UNANSWERED_THRESHOLD_HOURS = 1;

interface Props {
  scope: Scope;
  now: Date;
}

export function IndicatorConversationList({
  indicator,
  scope,
  now
}: Props & { indicator: Schemas["ConversationIndicator"] }): ReactElement {
  const [condition, ...params] = {
    open_conversations: ["TRUE"],
    unread_conversations: ["payload ->> 'unread_count' > 0"],
    unanswered_conversations: [
      "julianday(payload ->> 'unanswered_since') < julianday(?)",
      subHours(now, UNANSWERED_THRESHOLD_HOURS).toISOString()
    ]
  }[indicator];
  const conversations = useSyncedList(
    {
      recordType: "conversation",
      where: `${buildScopeCondition("assignee_id")} AND payload ->> 'status' <> 'closed' AND ${condition}`,
      params: [useScopeOwnerId(scope), ...params],
      orderBy: "julianday(payload ->> 'last_message_at') DESC, id DESC",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/indicators/conversations", {
      query: { indicator, scope, limit: PAGE_SIZE }
    })
  );
  return (
    <IndicatorList
      indicator={indicator}
      list={conversations}
      renderRow={conversation => (
        <ConversationRow conversation={conversation} now={now} />
      )}
    />
  );
}

export function OverdueFollowUpList({ scope, now }: Props): ReactElement {
  return (
    <IndicatorList
      indicator="overdue_follow_ups"
      list={useOpenFollowUps(scope, { dueBefore: now })}
      renderRow={followUp => (
        <FollowUpRow hasSubjectLink followUp={followUp} now={now} />
      )}
      Divider={FollowUpDivider}
    />
  );
}

export function WonCardList({ scope, now }: Props): ReactElement {
  const ownerId = useScopeOwnerId(scope);
  const cards = useSyncedList(
    {
      recordType: "card",
      where: `${buildScopeCondition("owner_id")}
              AND payload ->> 'stage_id' IN (SELECT value FROM json_each(?))
              AND julianday(payload ->> 'stage_entered_at') >= julianday(?)`,
      params: [
        ownerId,
        JSON.stringify(useWonStageIds()),
        startOfMonth(now).toISOString()
      ],
      orderBy: CARD_ORDER,
      limit: PAGE_SIZE
    },
    buildRequest("get", "/cards", {
      query: { owner_id: ownerId, won_this_month: true, limit: PAGE_SIZE }
    })
  );
  return (
    <IndicatorList
      indicator="won_this_month"
      list={cards}
      renderRow={card => <WonCardRow card={card} now={now} />}
    />
  );
}

interface ListProps<Item> {
  indicator: Indicator;
  list: SyncedList<Item>;
  renderRow: (item: Item) => ReactElement;
  Divider?: ComponentType;
}

function IndicatorList<Item extends { id: string }>({
  indicator,
  list,
  renderRow,
  Divider = RowDivider
}: ListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(list.reload);
  return (
    <FlashList
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <LoadPlaceholder
          source={list}
          emptyIcon="inbox"
          emptyText={t(`myDay.emptyIndicators.${indicator}`)}
        />
      }
      ListFooterComponent={
        list.items.length > 0 ? <LoadFailureNotice source={list} /> : null
      }
      // Anchoring would hide a record that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.showMore}
      {...refreshProps}
    />
  );
}
