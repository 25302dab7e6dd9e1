import { useNavigation } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/ui/EmptyState";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { useRecords } from "../../hooks/useRecords";
import { buildSubjectFilter, type Subject } from "../records/subject";
import { useAddCard } from "./useAddCard";
import { usePipelines } from "./usePipelines";

interface Props {
  subject: Subject;
  onClose: () => void;
}

/** Lists the pipelines. One that already has the subject opens the board at its card's stage. */
export function AddToPipelineSheet({ subject, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pipelines = usePipelines();
  const addCard = useAddCard();
  const cards = useRecords({
    recordType: "card",
    ...buildSubjectFilter(subject.id)
  });

  function openBoard(card: Records["card"]): void {
    const params = { pipelineId: card.pipeline_id, stageId: card.stage_id };
    navigation.navigate("Tabs", { screen: "Pipeline", params }, { pop: true });
  }

  return (
    <Sheet title={t("pipeline.addTitle")} onClose={onClose}>
      {pipelines.length === 0 && (
        <EmptyState icon="square-kanban" text={t("pipeline.noPipelines")} />
      )}
      {pipelines.map(pipeline => {
        const card = cards.find(item => item.pipeline_id === pipeline.id);
        return (
          <OptionRow
            key={pipeline.id}
            icon={card ? "square-kanban" : "plus"}
            label={pipeline.name}
            description={card && t("errors.already_in_pipeline")}
            onPress={() => {
              onClose();
              if (card) openBoard(card);
              else addCard(subject, pipeline);
            }}
          />
        );
      })}
    </Sheet>
  );
}
