import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/ui/Avatar";
import { Badge } from "../../components/ui/Badge";
import { Text } from "../../components/ui/Text";
import { GUTTER } from "../../styles/theme";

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
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(tag => (
            <View key={tag} style={styles.tag}>
              <Badge tone="neutral" text={tag} />
            </View>
          ))}
        </View>
      )}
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
  name: { marginTop: 8, textAlign: "center" },
  largeName: { fontSize: 22 },
  tag: { maxWidth: "100%" },
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
    marginTop: 6
  }
});
