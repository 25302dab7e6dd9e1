import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { GUTTER } from "../../styles/theme";

const COLLAPSED_LINE_COUNT = 6;
// A longer text has more than COLLAPSED_LINE_COUNT lines on any phone.
const MAX_SHORT_LENGTH = 400;

/** A long note starts collapsed, so that the notes below it stay within reach. */
export function NoteBody({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_SHORT_LENGTH ||
    text.split("\n").length > COLLAPSED_LINE_COUNT;

  if (isExpanded || !isLong)
    return (
      <Text selectable style={styles.body}>
        {text}
      </Text>
    );
  return (
    <Touchable
      onPress={() => setIsExpanded(true)}
      style={[styles.body, styles.collapsed]}
    >
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <Text variant="notice" color="accent">
        {t("records.note.readMore")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: GUTTER, paddingBottom: 14 },
  collapsed: { gap: 6 }
});
