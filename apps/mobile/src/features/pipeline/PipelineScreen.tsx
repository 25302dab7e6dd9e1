import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { TabScreen } from "../../components/TabScreen";
import { IconButton } from "../../components/ui/IconButton";
import { useSyncedList } from "../../hooks/useSyncedList";
import type { TabRouteProps } from "../../navigation/routes";
import { buildRequest } from "../../services/api/requests";
import { AddCardSheet } from "./AddCardSheet";
import { Board } from "./Board";
import { PIPELINES_QUERY, useSelectedPipeline } from "./usePipelines";

export function PipelineScreen({
  route,
  navigation
}: TabRouteProps<"Pipeline">): ReactElement {
  const { t } = useTranslation();
  const pipelines = useSyncedList(
    PIPELINES_QUERY,
    buildRequest("get", "/pipelines", {})
  );
  const pipeline = useSelectedPipeline(route.params?.pipelineId);
  const [isAdding, setIsAdding] = useState(false);
  // Clearing the parameter lets a second link to the same stage scroll again.
  const clearTargetStage = useCallback(
    () => navigation.setParams({ stageId: undefined }),
    [navigation]
  );

  if (!pipeline) {
    return (
      <TabScreen title={t("pipeline.title")}>
        <LoadPlaceholder
          source={pipelines}
          emptyIcon="square-kanban"
          emptyText={t("pipeline.noPipelines")}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t("pipeline.title")}
      actions={
        <IconButton
          icon="plus"
          variant="tinted"
          label={t("pipeline.addTitle")}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Board
        key={pipeline.id}
        pipeline={pipeline}
        targetStageId={route.params?.stageId}
        onTargetReached={clearTargetStage}
        onSelectPipeline={pipelineId => navigation.setParams({ pipelineId })}
      />
      {isAdding && (
        <AddCardSheet
          pipeline={pipeline}
          onShowStage={stageId => navigation.setParams({ stageId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </TabScreen>
  );
}
