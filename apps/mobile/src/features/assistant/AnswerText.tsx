import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui/Text";

const BULLET = "• ";
const DETAIL_SEPARATOR = " · ";

/** Renders plain text in which a list item starts with a bullet, below its heading line. */
export function AnswerText({ text }: { text: string }): ReactElement {
  const lines = text.split("\n");
  return (
    <View style={styles.lines}>
      {lines.map((line, index) => {
        if (line === "") return <View key={index} />;
        if (line.startsWith(BULLET))
          return <ListItem key={index} text={line.slice(BULLET.length)} />;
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

function ListItem({ text }: { text: string }): ReactElement {
  const [title, ...details] = text.split(DETAIL_SEPARATOR);
  return (
    <View style={styles.item}>
      <Text aria-hidden color="textSecondary">
        •
      </Text>
      <View style={styles.itemText}>
        <Text selectable>{title}</Text>
        {details.length > 0 && (
          <Text selectable variant="caption" color="textSecondary">
            {details.join(DETAIL_SEPARATOR)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  heading: { fontWeight: "700" },
  item: { flexDirection: "row", gap: 8 },
  itemText: { flexShrink: 1 }
});
