import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../components/ui/Chip";
import { joinDetails, truncateName } from "../records/formatFields";

// The column's header shows more of a longer name.
const MAX_NAME_LENGTH = 22;

interface Props {
  stages: Schemas["StageOut"][];
  totals: Schemas["StageTotal"][] | undefined;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One chip for each stage, with its card count. It scrolls to keep the selected chip in view. */
export function StageStrip({
  stages,
  totals,
  selectedIndex,
  onSelect
}: Props): ReactElement {
  const { language } = useTranslation().i18n;
  return (
    <ChipRow selectedIndex={selectedIndex}>
      {stages.map((stage, index) => (
        <Chip
          key={stage.id}
          label={joinDetails([
            truncateName(stage.name, MAX_NAME_LENGTH),
            totals?.[index]?.card_count.toLocaleString(language)
          ])}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </ChipRow>
  );
}
