import type { Records } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Group, GroupRow, IconTile } from "../../components/ui/Group";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useChildList } from "../../hooks/useChildList";
import { useRecord } from "../../hooks/useRecords";
import { buildRequest } from "../../services/api/requests";
import { AddToPipelineSheet } from "../pipeline/AddToPipelineSheet";
import { CardEditSheet } from "../pipeline/CardEditSheet";
import { formatCardValue } from "../pipeline/formatCardValue";
import { MoveCardSheet } from "../pipeline/MoveCardSheet";
import { StageIcon } from "../pipeline/StageIcon";
import { useAddCard } from "../pipeline/useAddCard";
import { useCardStage, usePipelines } from "../pipeline/usePipelines";
import { joinDetails } from "./formatFields";
import { buildSubjectFilter, getSubjectKeys, type Subject } from "./subject";

/** The stage, value and owner of `subject` in each of its pipelines. */
export function PipelineCards({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const pipelines = usePipelines();
  const addCard = useAddCard();
  const cards = useChildList(
    subject.id,
    {
      recordType: "card",
      ...buildSubjectFilter(subject.id),
      orderBy: "julianday(payload ->> 'created_at')"
    },
    buildRequest("get", "/cards", { query: getSubjectKeys(subject) })
  ).items;

  function addToPipeline(): void {
    const [pipeline, ...otherPipelines] = pipelines;
    if (pipeline && otherPipelines.length === 0) addCard(subject, pipeline);
    else setIsAdding(true);
  }

  return (
    <>
      <View style={styles.cards}>
        {cards.map(card => (
          <CardGroup key={card.id} card={card} />
        ))}
      </View>
      {cards.length < pipelines.length && (
        <Touchable style={styles.addButton} onPress={addToPipeline}>
          <Icon name="plus" size={16} color="accent" />
          <Text variant="notice" color="accent">
            {t(
              cards.length > 0 ? "records.card.addAnother" : "records.card.add"
            )}
          </Text>
        </Touchable>
      )}
      {isAdding && (
        <AddToPipelineSheet
          subject={subject}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

function CardGroup({ card }: { card: Records["card"] }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"move" | "edit" | null>(null);
  const pipeline = useRecord("pipeline", card.pipeline_id);
  const owner = useRecord("user", card.owner_id);
  const stage = useCardStage(card);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Group>
        <GroupRow
          leading={
            <IconTile icon={<StageIcon kind={stage?.kind ?? "open"} />} />
          }
          title={stage?.name ?? ""}
          detail={joinDetails([pipeline?.name, card.lost_reason])}
          trailing={
            <Text variant="notice" color="accent">
              {t("pipeline.move")}
            </Text>
          }
          onPress={() => setOpenSheet("move")}
        />
        <GroupRow
          icon="banknote"
          title={formatCardValue(t, card)}
          isTitleNumeric
          detail={owner && t("pipeline.ownerLabel", { name: owner.name })}
          trailing={<Icon name="pencil" size={16} />}
          accessibilityHint={t("records.card.edit")}
          onPress={() => setOpenSheet("edit")}
        />
      </Group>
      {openSheet === "move" && (
        <MoveCardSheet card={card} onClose={closeSheet} />
      )}
      {openSheet === "edit" && (
        <CardEditSheet card={card} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  addButton: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6
  }
});
