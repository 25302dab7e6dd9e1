import { useNavigation } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChannelAvatar } from "../../components/ChannelIcon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { WindowBadge } from "../../components/WindowBadge";
import { useRecord } from "../../hooks/useRecords";
import { useCurrentUser } from "../../hooks/useWorkspace";
import { MAX_COMPACT_FONT_SCALE } from "../../styles/theme";

interface Props {
  conversation: Records["conversation"];
  now: Date;
}

export function ConversationTitle({ conversation, now }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const assignee = useRecord("user", conversation.assignee_id);

  function describeAssignee(): string {
    if (conversation.assignee_id === null) return t("conversation.unassigned");
    if (conversation.assignee_id === user.id)
      return t("conversation.assignedToYou");
    return t("conversation.assignedTo", {
      name: assignee?.name ?? t("conversation.teammate")
    });
  }

  return (
    <Touchable
      accessibilityHint={t("conversation.menu.openContact")}
      onPress={() =>
        navigation.navigate("Contact", { contactId: conversation.contact_id })
      }
      style={styles.title}
    >
      <ChannelAvatar
        name={conversation.contact.name}
        channelType={conversation.channel_type}
        size={38}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {conversation.contact.name}
        </Text>
        <View style={styles.details}>
          <WindowBadge conversation={conversation} now={now} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.texts}
          >
            {describeAssignee()}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 4
  },
  texts: { flex: 1 },
  details: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: 2 }
});
