import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { STATUS_ICONS, useConversationActions } from "./useConversationActions";

/** The next step for a conversation that is unassigned, pending or resolved. */
export function ConversationBanner({
  conversation
}: {
  conversation: Records["conversation"];
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { assignToSelf, changeStatus } = useConversationActions(conversation);
  const { status } = conversation;

  if (conversation.assignee_id === null && status !== "closed") {
    return (
      <View style={styles.banner}>
        <Text variant="detail" style={styles.text}>
          {t("conversation.banner.unassigned")}
        </Text>
        <Button
          isCompact
          label={t("conversation.assignToMe")}
          onPress={assignToSelf}
        />
      </View>
    );
  }
  if (status === "open") return null;
  return (
    <View style={styles.banner}>
      <Icon name={STATUS_ICONS[status]} size={18} />
      <Text variant="detail" style={styles.text}>
        {t(`conversation.banner.${status}`)}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={t("conversation.changeStatus.open")}
        onPress={() => changeStatus("open")}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingVertical: 6,
    backgroundColor: colors.background
  },
  text: { flex: 1 }
}));
