import {
  Children,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode
} from "react";
import { ScrollView, View } from "react-native";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// The chip before the selected one stays partly visible, so that it can be tapped.
const PREVIOUS_CHIP_VISIBLE_WIDTH = 88;

interface Props {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  isSelected = false,
  onPress
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text variant="label" color={isSelected ? "accent" : "textSecondary"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RowProps {
  /** The index of the child that the row scrolls into view. */
  selectedIndex?: number;
  children: ReactNode;
}

/** A horizontally scrolling row of chips. */
export function ChipRow({
  selectedIndex = 0,
  children
}: RowProps): ReactElement {
  const styles = useStyles();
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
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {Children.map(children, (chip, index) => (
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByIndex(offsets => ({ ...offsets, [index]: layout.x }))
          }
        >
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { justifyContent: "center" },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted
  },
  selectedPill: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: GUTTER }
}));
