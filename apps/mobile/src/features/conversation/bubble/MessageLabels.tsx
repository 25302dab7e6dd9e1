import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { useRecord } from "../../../hooks/useRecords";
import { useCurrentUser } from "../../../hooks/useWorkspace";
import { useThreadScope } from "../threadContext";
import { getDetailColor } from "./bubbleStyles";

interface Label {
  icon: IconName;
  text: string;
}

interface Props {
  message: Records["message"];
  startsGroup: boolean;
}

/** The lines above a message's content that say who sent it, and how. */
export function MessageLabels({ message, startsGroup }: Props): ReactElement[] {
  const { t } = useTranslation();
  const { channelType } = useThreadScope();
  const { kind, details, sender_user_id: senderId } = message;
  const isOwn = useCurrentUser().id === senderId;
  const colleagueName = useRecord("user", isOwn ? null : senderId)?.name;
  const color = getDetailColor(message);

  const labels: Label[] = [];
  if (kind === "note") {
    const names = [t("conversation.kinds.note"), colleagueName];
    labels.push({ icon: "lock", text: names.filter(Boolean).join(" · ") });
  } else if (colleagueName && startsGroup) {
    labels.push({ icon: "user-round", text: colleagueName });
  }
  if (message.direction === "out" && senderId === null && startsGroup)
    labels.push({
      icon: "smartphone",
      text: t(`conversation.sentFrom.${channelType}`)
    });
  if (details?.is_forwarded)
    labels.push({ icon: "forward", text: t("conversation.forwarded") });
  if (details?.is_button_reply)
    labels.push({ icon: "pointer", text: t("conversation.buttonReply") });

  return labels.map(({ icon, text }) => (
    <View key={icon} style={styles.label}>
      <Icon name={icon} size={12} color={color} />
      <Text variant="label" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: 4 },
  text: { flexShrink: 1 }
});
