import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/ui/Avatar";
import { Badge } from "../../components/ui/Badge";
import { Text } from "../../components/ui/Text";
import { GUTTER } from "../../styles/theme";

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
      <Text role="heading" variant="heading" selectable style={styles.name}>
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
            <Badge key={tag} tone="neutral" text={tag} />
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
  name: { marginTop: 8, fontSize: 22, textAlign: "center" },
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
    marginTop: 6
  }
});
