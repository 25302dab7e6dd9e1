import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { createThemedStyles } from "../../styles/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Key extends string> {
  tabs: { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** Tabs within a screen. They scroll when large text makes them wider than it. */
export function TabStrip<Key extends string>({
  tabs,
  selectedKey,
  onSelect
}: Props<Key>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map(({ key, label }) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="notice"
                color={isSelected ? "accent" : "textSecondary"}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background
  },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 48,
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderBottomColor: colors.background
  },
  selectedTab: { borderBottomColor: colors.accent }
}));
