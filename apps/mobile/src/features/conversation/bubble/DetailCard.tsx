import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { useOpenUrl } from "../../../components/useOpenUrl";
import { createThemedStyles } from "../../../styles/useTheme";

export interface CardContent {
  icon: IconName;
  title: string;
  /** A null line is omitted. */
  lines?: (string | null)[];
  links?: { icon: IconName; label: string; url: string }[];
}

/** Structured content inside a bubble. */
export function DetailCard({
  icon,
  title,
  lines = [],
  links = []
}: CardContent): ReactElement {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <View style={styles.row}>
          <Icon name={icon} size={16} />
          <Text variant="detail" numberOfLines={3} style={styles.label}>
            {title}
          </Text>
        </View>
        {lines.filter(Boolean).map((line, index) => (
          <Text
            key={index}
            variant="detail"
            color="textSecondary"
            numberOfLines={4}
          >
            {line}
          </Text>
        ))}
      </View>
      {links.map((link, index) => (
        <Touchable
          key={index}
          role="link"
          onPress={() => openUrl(link.url)}
          style={[styles.row, styles.link]}
        >
          <Icon name={link.icon} size={16} color="accent" />
          <Text variant="detail" color="accent" style={styles.label}>
            {link.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minWidth: 190,
    marginHorizontal: -4,
    borderRadius: 6,
    backgroundColor: colors.muted
  },
  texts: { gap: 2, padding: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  label: { flexShrink: 1, fontWeight: "600" },
  link: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border
  }
}));
