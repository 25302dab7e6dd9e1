import type { Records } from "@trato/shared/api";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { GUTTER } from "../../styles/theme";
import { MoveCardSheet } from "./MoveCardSheet";
import { PipelineSelector } from "./PipelineSelector";
import { StageColumn } from "./StageColumn";
import { StageStrip } from "./StageStrip";
import { useStageTotals } from "./useStageTotals";

const COLUMN_GAP = 8;
const SCROLL_THROTTLE_MS = 16;
const MAX_COLUMN_WIDTH = 340;
// The visible edge of the next column shows that the board scrolls.
const NEXT_COLUMN_VISIBLE_WIDTH = 24;

interface Props {
  pipeline: Records["pipeline"];
  /** The board scrolls to this stage, then calls `onTargetReached`. */
  targetStageId: string | undefined;
  onTargetReached: () => void;
  onSelectPipeline: (pipelineId: string) => void;
}

export function Board({
  pipeline,
  targetStageId,
  onTargetReached,
  onSelectPipeline
}: Props): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { totals, reload } = useStageTotals(pipeline);
  const [movingCard, setMovingCard] = useState<Records["card"] | null>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const columnWidth = Math.min(
    MAX_COLUMN_WIDTH,
    useWindowDimensions().width -
      GUTTER -
      COLUMN_GAP -
      NEXT_COLUMN_VISIBLE_WIDTH
  );
  const snapInterval = columnWidth + COLUMN_GAP;
  const targetIndex = pipeline.stages.findIndex(
    stage => stage.id === targetStageId
  );
  const isEmpty = totals?.every(total => total.card_count === 0);
  const openValueCents = totals
    ?.filter((_total, index) => pipeline.stages[index]?.kind === "open")
    .reduce((sum, total) => sum + total.value_cents, 0);

  useEffect(() => {
    if (!isLaidOut || targetIndex < 0) return;
    scrollViewRef.current?.scrollTo({
      x: targetIndex * snapInterval,
      animated: false
    });
    onTargetReached();
  }, [isLaidOut, targetIndex, snapInterval, onTargetReached]);

  return (
    <>
      <PipelineSelector
        pipeline={pipeline}
        openValueCents={openValueCents}
        onSelect={onSelectPipeline}
      />
      <StageStrip
        stages={pipeline.stages}
        totals={totals}
        selectedIndex={visibleIndex}
        onSelect={index =>
          scrollViewRef.current?.scrollTo({ x: index * snapInterval })
        }
      />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        aria-label={t("pipeline.boardLabel")}
        snapToInterval={snapInterval}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setVisibleIndex(
            Math.round(nativeEvent.contentOffset.x / snapInterval)
          )
        }
        onContentSizeChange={() => setIsLaidOut(true)}
        contentContainerStyle={styles.columns}
      >
        {pipeline.stages.map((stage, index) => (
          <StageColumn
            key={stage.id}
            stage={stage}
            total={totals?.[index]}
            emptyText={t(
              isEmpty && index === 0 ? "pipeline.empty" : "pipeline.emptyStage"
            )}
            width={columnWidth}
            now={now}
            onMove={setMovingCard}
            onRefresh={reload}
          />
        ))}
      </ScrollView>
      {movingCard && (
        <MoveCardSheet card={movingCard} onClose={() => setMovingCard(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { gap: COLUMN_GAP, paddingHorizontal: GUTTER, paddingVertical: 8 }
});
