import { useNavigation } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { IconButton } from "../../components/ui/IconButton";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { useCurrentUser, useHasPlanFeature } from "../../hooks/useWorkspace";
import { SummarySheet } from "../assistant/SummarySheet";
import { ConversationFollowUpSheet } from "../followUps/ConversationFollowUpSheet";
import { CreateLeadSheet } from "../pipeline/CreateLeadSheet";
import { TransferSheet } from "./TransferSheet";
import {
  NEXT_STATUSES,
  STATUS_ICONS,
  useConversationActions
} from "./useConversationActions";

type SheetName = "menu" | "lead" | "followUp" | "summary" | "transfer";

/** The header's button, its menu and the sheets that the menu opens. */
export function ConversationMenu({
  conversation
}: {
  conversation: Records["conversation"];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const hasAssistant = useHasPlanFeature("ai");
  const { assignToSelf, changeStatus } = useConversationActions(conversation);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const sheetProps = { conversation, onClose: closeSheet };

  function runAction(action: () => void): void {
    closeSheet();
    action();
  }

  function openContact(): void {
    navigation.navigate("Contact", { contactId: conversation.contact_id });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t("conversation.menu.open")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <Sheet title={conversation.contact.name} onClose={closeSheet}>
          {conversation.assignee_id !== user.id && (
            <OptionRow
              icon="user-round-check"
              label={t("conversation.assignToMe")}
              onPress={() => runAction(assignToSelf)}
            />
          )}
          <OptionRow
            icon="user-round-plus"
            label={t("conversation.menu.createLead")}
            onPress={() => setOpenSheet("lead")}
          />
          <OptionRow
            icon="calendar-plus"
            label={t("conversation.menu.followUp")}
            onPress={() => setOpenSheet("followUp")}
          />
          {hasAssistant && (
            <OptionRow
              icon="sparkles"
              label={t("conversation.menu.summarize")}
              onPress={() => setOpenSheet("summary")}
            />
          )}
          <OptionRow
            icon="contact-round"
            label={t("conversation.menu.openContact")}
            onPress={() => runAction(openContact)}
          />
          <Divider />
          {NEXT_STATUSES[conversation.status].map(status => (
            <OptionRow
              key={status}
              icon={STATUS_ICONS[status]}
              label={t(`conversation.changeStatus.${status}`)}
              onPress={() => runAction(() => changeStatus(status))}
            />
          ))}
          <OptionRow
            icon="arrow-right-left"
            label={t("conversation.transfer.action")}
            onPress={() => setOpenSheet("transfer")}
          />
        </Sheet>
      )}
      {openSheet === "lead" && <CreateLeadSheet {...sheetProps} />}
      {openSheet === "followUp" && (
        <ConversationFollowUpSheet {...sheetProps} />
      )}
      {openSheet === "summary" && <SummarySheet {...sheetProps} />}
      {openSheet === "transfer" && (
        <TransferSheet
          {...sheetProps}
          onAccessLost={() => navigation.goBack()}
        />
      )}
    </>
  );
}
