import type { Records, Schemas } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { useToast } from "../../components/ui/ToastProvider";
import { useRecord } from "../../hooks/useRecords";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { truncateName } from "../records/formatFields";
import { moveCard } from "./cardMutations";
import { LostReasonSheet } from "./LostReasonSheet";
import { StageIcon } from "./StageIcon";

type Stage = Schemas["StageOut"];

interface Props {
  card: Records["card"];
  onClose: () => void;
}

export function MoveCardSheet({ card, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { haptics } = useServices().platform;
  const confirmAction = useConfirm();
  const showToast = useToast();
  const pipeline = useRecord("pipeline", card.pipeline_id);
  const currentStageId = useRecord("card", card.id)?.stage_id;
  const [lostStage, setLostStage] = useState<Stage | null>(null);

  function commitMove(stage: Stage, lostReason?: string | null): void {
    moveCard(workspace, card, stage.id, lostReason);
    haptics.triggerImpact("light");
    showToast({
      text: t("pipeline.moved", { stage: truncateName(stage.name) })
    });
    onClose();
  }

  function describeMove(stage: Stage): string {
    return t("pipeline.closingMessage", {
      name: truncateName(card.subject_name),
      stage: truncateName(stage.name)
    });
  }

  function selectStage(stage: Stage): void {
    if (stage.id === currentStageId) return onClose();
    if (stage.kind === "open") return commitMove(stage);
    if (stage.kind === "lost") return setLostStage(stage);
    confirmAction({
      title: t("pipeline.wonTitle"),
      message: describeMove(stage),
      confirmLabel: t("pipeline.wonConfirm"),
      onConfirm: () => commitMove(stage)
    });
  }

  if (lostStage) {
    return (
      <LostReasonSheet
        message={describeMove(lostStage)}
        onConfirm={lostReason => commitMove(lostStage, lostReason)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t("pipeline.moveLabel", { name: card.subject_name })}
      onClose={onClose}
    >
      {pipeline?.stages.map(stage => (
        <OptionRow
          key={stage.id}
          leading={<StageIcon kind={stage.kind} />}
          label={stage.name}
          isSelected={stage.id === currentStageId}
          onPress={() => selectStage(stage)}
        />
      ))}
    </Sheet>
  );
}
