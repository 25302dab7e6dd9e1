import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Spinner } from "../../components/ui/Spinner";
import { Text } from "../../components/ui/Text";

export function ProgressLabel({ text }: { text: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.row}>
      <Spinner />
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
