import { FlashList } from "@shopify/flash-list";
import type { Records, Schemas } from "@trato/shared/api";
import { formatBrlAmount } from "@trato/shared/money";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { Text } from "../../components/ui/Text";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useSyncedList } from "../../hooks/useSyncedList";
import { useTheme } from "../../styles/useTheme";
import { joinDetails } from "../records/formatFields";
import { LoadFailureNotice } from "../records/LoadFailureNotice";
import { useSubjectPrefetch } from "../records/useSubjectPrefetch";
import {
  buildStageCardsRequest,
  CARD_ORDER,
  STAGE_PAGE_SIZE
} from "./boardRequests";
import { PipelineCard } from "./PipelineCard";
import { StageIcon } from "./StageIcon";

interface Props {
  stage: Schemas["StageOut"];
  total: Schemas["StageTotal"] | undefined;
  emptyText: string;
  width: number;
  now: Date;
  onMove: (card: Records["card"]) => void;
  onRefresh: () => Promise<void>;
}

export function StageColumn({
  stage,
  total,
  emptyText,
  width,
  now,
  onMove,
  onRefresh
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  // In both themes the column is darker than its cards.
  const backgroundColor = isDark ? colors.wallpaper : colors.muted;
  const cards = useSyncedList(
    {
      recordType: "card",
      where: "payload ->> 'stage_id' = ?",
      params: [stage.id],
      orderBy: CARD_ORDER,
      limit: STAGE_PAGE_SIZE
    },
    buildStageCardsRequest(stage.id)
  );
  useSubjectPrefetch(cards.items);
  // The cached count can show that no card is missing, without waiting for the stage's page.
  const source =
    total?.card_count === cards.items.length
      ? { ...cards, isLoading: false, errorCode: null }
      : cards;
  const refreshProps = usePullToRefresh(() =>
    Promise.all([cards.reload(), onRefresh()])
  );

  return (
    <View
      role="group"
      aria-label={t("pipeline.columnLabel", { stage: stage.name })}
      style={[styles.column, { width, backgroundColor }]}
    >
      <View style={styles.header}>
        <View style={styles.nameLine}>
          {stage.kind !== "open" && <StageIcon kind={stage.kind} />}
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            style={styles.name}
          >
            {stage.name}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {total
            ? joinDetails([
                t("pipeline.cardCount", { count: total.card_count }),
                formatBrlAmount(total.value_cents)
              ])
            : "–"}
        </Text>
      </View>
      <FlashList
        data={cards.items}
        keyExtractor={card => card.id}
        renderItem={({ item }) => (
          <PipelineCard
            card={item}
            isOpen={stage.kind === "open"}
            now={now}
            onMove={onMove}
          />
        )}
        ListEmptyComponent={
          <LoadPlaceholder
            source={source}
            emptyIcon="square-kanban"
            emptyText={emptyText}
          />
        }
        ListFooterComponent={
          cards.items.length > 0 ? <LoadFailureNotice source={source} /> : null
        }
        // Anchoring would hide a card that arrives at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={cards.showMore}
        {...refreshProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { overflow: "hidden", borderRadius: 20 },
  header: { gap: 2, paddingHorizontal: 20, paddingTop: 12, paddingBottom: 10 },
  nameLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1 }
});
