import type { Records } from "@trato/shared/api";
import { useTranslation } from "react-i18next";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import { truncateName } from "../records/formatFields";
import { buildQueuedCard, createCard } from "./cardMutations";
import type { Subject } from "../records/subject";
import { getFirstStage } from "./usePipelines";

/** Returns the function that adds a subject to a pipeline's first stage, with a toast. */
export function useAddCard(): (
  subject: Subject,
  pipeline: Records["pipeline"]
) => void {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showToast = useToast();
  return (subject, pipeline) => {
    const stage = getFirstStage(pipeline);
    const fields = { pipeline_id: pipeline.id, stage_id: stage.id };
    createCard(workspace, buildQueuedCard(workspace, subject, fields));
    showToast({
      text: t("pipeline.added", { stage: truncateName(stage.name) })
    });
  };
}
