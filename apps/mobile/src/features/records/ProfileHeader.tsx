import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/ui/Avatar";
import { Text } from "../../components/ui/Text";
import { GUTTER, MAX_COMPACT_FONT_SCALE } from "../../styles/theme";
import { TagList } from "./TagList";

// A longer name in the large font would push the actions off a small screen.
const MAX_LARGE_NAME_LENGTH = 40;

interface Props {
  name: string;
  subtitle?: string;
  tags?: string[];
}

export function ProfileHeader({
  name,
  subtitle,
  tags = []
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Avatar name={name} size={72} />
      <Text
        role="heading"
        variant="heading"
        selectable
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[
          styles.name,
          name.length <= MAX_LARGE_NAME_LENGTH && styles.largeName
        ]}
      >
        {name}
      </Text>
      {!!subtitle && (
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
      {tags.length > 0 && <TagList tags={tags} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingTop: 18
  },
  name: { alignSelf: "stretch", marginTop: 8, textAlign: "center" },
  largeName: { fontSize: 22 }
});
