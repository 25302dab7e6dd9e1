import type { Schemas } from "@trato/shared/api";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../components/ui/Chip";
import { GUTTER } from "../../styles/theme";
import { joinDetails } from "../records/formatFields";

// The previous stage's chip stays partly visible, so that it can be tapped.
const PREVIOUS_CHIP_VISIBLE_WIDTH = 72;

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
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>(
    {}
  );
  const selectedOffset = offsetsByIndex[selectedIndex] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - PREVIOUS_CHIP_VISIBLE_WIDTH)
    });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {stages.map((stage, index) => (
        <View
          key={stage.id}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByIndex(offsets => ({ ...offsets, [index]: layout.x }))
          }
        >
          <Chip
            label={joinDetails([
              stage.name,
              totals?.[index]?.card_count.toString()
            ])}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 6 }
});
