import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/ui/Badge";
import { Touchable } from "../../components/ui/Touchable";

// More tags would push the profile's actions off a small screen.
const COLLAPSED_TAG_COUNT = 3;

export function TagList({ tags }: { tags: string[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = tags.length - COLLAPSED_TAG_COUNT;

  if (isExpanded || hiddenCount <= 1)
    return <View style={styles.tags}>{tags.map(renderTag)}</View>;
  return (
    <Touchable
      accessibilityHint={t("records.showAllTags")}
      onPress={() => setIsExpanded(true)}
      style={styles.tags}
    >
      {tags.slice(0, COLLAPSED_TAG_COUNT).map(renderTag)}
      <Badge tone="accent" text={`+${hiddenCount}`} />
    </Touchable>
  );
}

function renderTag(tag: string): ReactElement {
  return (
    <View key={tag} style={styles.tag}>
      <Badge tone="neutral" text={tag} />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "stretch",
    alignContent: "center",
    justifyContent: "center",
    gap: 6,
    marginTop: 6
  },
  tag: { maxWidth: "100%" }
});
