import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/ui/Badge";
import { IconButton } from "../../components/ui/IconButton";
import { createThemedStyles } from "../../styles/useTheme";

interface Props {
  newMessageCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  newMessageCount: count,
  onPress
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.button}>
      <IconButton
        icon="chevrons-down"
        label={t("conversation.jumpToLatest")}
        onPress={onPress}
      />
      {count > 0 && (
        <View style={styles.badge}>
          <Badge
            tone="accent"
            text={String(count)}
            label={t("conversation.newMessages", { count })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: "absolute",
    right: 8,
    bottom: 8,
    borderRadius: 999,
    backgroundColor: colors.surface,
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.25)"
  },
  badge: { position: "absolute", top: -8, left: -6 }
}));
