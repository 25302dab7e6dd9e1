import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { useRecord } from "../../hooks/useRecords";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import type { InboxScope } from "./inboxQuery";

interface Props {
  scope: InboxScope;
  onClear: () => void;
}

/** Names the status and the channel that the inbox is limited to. */
export function ActiveFilterBar({ scope, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const channel = useRecord("channel", scope.channelId);
  const names = [
    scope.status && t(`inbox.statuses.${scope.status}`),
    channel?.display_name
  ];
  return (
    <View style={styles.bar}>
      <Icon name="list-filter" size={16} color="accent" />
      <Text
        variant="notice"
        color="accent"
        numberOfLines={1}
        style={styles.text}
      >
        {names.filter(Boolean).join(" · ")}
      </Text>
      <IconButton icon="x" label={t("inbox.clearFilter")} onPress={onClear} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginHorizontal: GUTTER,
    marginVertical: 4,
    paddingLeft: 14,
    borderRadius: 12,
    backgroundColor: colors.accentTint
  },
  text: { flex: 1 }
}));
