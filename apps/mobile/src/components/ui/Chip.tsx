import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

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

/** A horizontally scrolling row of chips. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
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
