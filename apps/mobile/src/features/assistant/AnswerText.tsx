import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui/Text";

const BULLET = "• ";

/** Renders plain text in which a list item starts with a bullet, below its heading line. */
export function AnswerText({ text }: { text: string }): ReactElement {
  const lines = text.split("\n");
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => {
        if (line === "") return <View key={index} style={styles.blankLine} />;
        if (line.startsWith(BULLET)) {
          return (
            <View key={index} style={styles.item}>
              <Text aria-hidden color="textSecondary">
                •
              </Text>
              <Text selectable style={styles.itemText}>
                {line.slice(BULLET.length)}
              </Text>
            </View>
          );
        }
        const isHeading = lines[index + 1]?.startsWith(BULLET);
        return (
          <Text key={index} selectable style={isHeading && styles.heading}>
            {line}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 4 },
  blankLine: { height: 4 },
  heading: { fontWeight: "700" },
  item: { flexDirection: "row", gap: 8 },
  itemText: { flexShrink: 1 }
});
