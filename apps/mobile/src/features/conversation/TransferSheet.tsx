import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ReferenceListPlaceholder } from "../../components/LoadPlaceholder";
import { StatusAvatar } from "../../components/StatusDot";
import { IconTile } from "../../components/ui/Group";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { useRecords } from "../../hooks/useRecords";
import { useCurrentUser } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";
import { useConversationActions } from "./useConversationActions";

interface Props {
  conversation: Records["conversation"];
  /** Called after a transfer that hides the conversation from the user. */
  onAccessLost?: () => void;
  onClose: () => void;
}

export function TransferSheet({
  conversation,
  onAccessLost,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { transferTo } = useConversationActions(conversation);
  const colleagues = useRecords({
    recordType: "user",
    where: "payload ->> 'is_active' AND id <> ? AND id IS NOT ?",
    params: [user.id, conversation.assignee_id],
    orderBy: "payload ->> 'status' <> 'online', payload ->> 'name'"
  });

  function selectAssignee(assignee: Records["user"] | null): void {
    onClose();
    const staysVisible = transferTo(assignee);
    if (!staysVisible) onAccessLost?.();
  }

  return (
    <Sheet title={t("conversation.transfer.title")} onClose={onClose}>
      {colleagues.length === 0 && (
        <ReferenceListPlaceholder
          recordType="user"
          emptyIcon="users"
          emptyText={t("conversation.transfer.empty")}
        />
      )}
      {colleagues.length > 0 && user.role === "agent" && (
        <Text variant="detail" color="textSecondary" style={styles.notice}>
          {t("conversation.transfer.accessNotice")}
        </Text>
      )}
      {colleagues.map(colleague => (
        <OptionRow
          key={colleague.id}
          leading={<StatusAvatar user={colleague} size={40} />}
          label={colleague.name}
          description={t(`settings.statuses.${colleague.status}`)}
          onPress={() => selectAssignee(colleague)}
        />
      ))}
      {conversation.assignee_id !== null && (
        <OptionRow
          leading={<IconTile icon="user-round-x" />}
          label={t("conversation.transfer.release")}
          onPress={() => selectAssignee(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingBottom: 8, textAlign: "center" }
});
