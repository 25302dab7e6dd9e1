import type { Records } from "@trato/shared/api";
import { formatBrlAmount } from "@trato/shared/money";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Group, GroupRow } from "../../components/ui/Group";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useChildList } from "../../hooks/useChildList";
import { useRecord, useRecords } from "../../hooks/useRecords";
import { buildRequest } from "../../services/api/requests";
import { AddToPipelineSheet } from "../pipeline/AddToPipelineSheet";
import { CardEditSheet } from "../pipeline/CardEditSheet";
import { MoveCardSheet } from "../pipeline/MoveCardSheet";
import { joinDetails } from "./formatFields";
import { STAGE_ICONS } from "./stageIcons";
import { buildSubjectFilter, getSubjectKeys, type Subject } from "./subject";

/** The stage, value and owner of `subject` in each of its pipelines. */
export function PipelineCards({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const pipelines = useRecords({ recordType: "pipeline" });
  const cards = useChildList(
    subject.id,
    {
      recordType: "card",
      ...buildSubjectFilter(subject.id),
      orderBy: "julianday(payload ->> 'created_at')"
    },
    buildRequest("get", "/cards", { query: getSubjectKeys(subject) })
  ).items;

  return (
    <>
      <View style={styles.cards}>
        {cards.map(card => (
          <CardGroup key={card.id} card={card} />
        ))}
      </View>
      {cards.length < pipelines.length && (
        <Touchable style={styles.addButton} onPress={() => setIsAdding(true)}>
          <Icon name="plus" size={16} color="accent" />
          <Text variant="notice" color="accent">
            {t("records.card.add")}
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
  const stage = pipeline?.stages.find(({ id }) => id === card.stage_id);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Group>
        <GroupRow
          icon={STAGE_ICONS[stage?.kind ?? "open"]}
          title={stage?.name ?? ""}
          detail={joinDetails([pipeline?.name, card.lost_reason])}
          trailing={
            <Text variant="notice" color="accent">
              {t("records.card.move")}
            </Text>
          }
          onPress={() => setOpenSheet("move")}
        />
        <GroupRow
          icon="banknote"
          title={formatBrlAmount(card.value_cents)}
          detail={owner && t("records.card.owner", { name: owner.name })}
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
