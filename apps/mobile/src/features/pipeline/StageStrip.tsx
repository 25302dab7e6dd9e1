import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { StageIcon } from "./StageIcon";

interface Props {
  stages: Schemas["StageOut"][];
  totals: Schemas["StageTotal"][] | undefined;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** An overview of the board: one segment for each stage, with its card count. */
export function StageStrip({
  stages,
  totals,
  selectedIndex,
  onSelect
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {stages.map((stage, index) => (
        <Touchable
          key={stage.id}
          aria-label={t("pipeline.showStage", { stage: stage.name })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.target}
        >
          <View
            style={[
              styles.segment,
              index === selectedIndex && styles.selectedSegment
            ]}
          >
            {stage.kind !== "open" && <StageIcon kind={stage.kind} size={12} />}
            <Text
              variant="label"
              color={index === selectedIndex ? "accent" : "textSecondary"}
            >
              {totals?.[index]?.card_count ?? "–"}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: 4, paddingHorizontal: GUTTER },
  target: { flexGrow: 1, justifyContent: "center", paddingBottom: 8 },
  segment: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    minHeight: 28,
    paddingHorizontal: 6,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted
  },
  selectedSegment: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint
  }
}));
