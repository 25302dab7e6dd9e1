import type { Records } from "@trato/shared/api";
import { formatBrlAmount, formatCompactBrlAmount } from "@trato/shared/money";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { SelectSheet } from "../../components/ui/SelectSheet";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { GUTTER, MAX_COMPACT_FONT_SCALE } from "../../styles/theme";
import { usePipelines } from "./usePipelines";

interface Props {
  pipeline: Records["pipeline"];
  openValueCents: number | undefined;
  onSelect: (pipelineId: string) => void;
}

/** The current pipeline's name, which opens the list of pipelines, and the value of its open stages. */
export function PipelineSelector({
  pipeline,
  openValueCents,
  onSelect
}: Props): ReactElement {
  const { t } = useTranslation();
  const pipelines = usePipelines();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t("pipeline.switchPipeline")}
        aria-valuetext={pipeline.name}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="title"
          color="accent"
          numberOfLines={1}
          style={styles.name}
        >
          {pipeline.name}
        </Text>
        <Icon name="chevron-down" size={18} color="accent" />
      </Touchable>
      {!!openValueCents && (
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t("pipeline.openTotal", {
            value: formatBrlAmount(openValueCents),
            compactValue: formatCompactBrlAmount(openValueCents)
          })}
        </Text>
      )}
      {isOpen && (
        <SelectSheet
          title={t("pipeline.switchPipeline")}
          options={pipelines.map(({ id, name }) => ({
            value: id,
            label: name
          }))}
          value={pipeline.id}
          onChange={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
    paddingHorizontal: GUTTER
  },
  button: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 4 },
  name: { flexShrink: 1 }
});
