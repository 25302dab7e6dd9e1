import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "../../components/ui/Text";
import { useTheme } from "../../styles/useTheme";

export function ProgressLabel({ text }: { text: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.row}>
      <ActivityIndicator color={useTheme().colors.accent} />
      <Text color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flexShrink: 1 }
});
