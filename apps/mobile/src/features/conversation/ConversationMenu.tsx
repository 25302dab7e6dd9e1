import { useNavigation } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/ui/IconButton";
import { MenuSheet } from "../../components/ui/MenuSheet";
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
        <MenuSheet
          title={conversation.contact.name}
          onClose={closeSheet}
          items={[
            conversation.assignee_id !== user.id && {
              icon: "user-round-check",
              label: t("conversation.assignToMe"),
              onPress: assignToSelf
            },
            {
              icon: "handshake",
              label: t("conversation.menu.createLead"),
              onPress: () => setOpenSheet("lead")
            },
            {
              icon: "calendar-plus",
              label: t("conversation.menu.followUp"),
              onPress: () => setOpenSheet("followUp")
            },
            hasAssistant && {
              icon: "sparkles",
              label: t("conversation.menu.summarize"),
              onPress: () => setOpenSheet("summary")
            },
            {
              icon: "contact-round",
              label: t("conversation.menu.openContact"),
              onPress: openContact
            },
            ...NEXT_STATUSES[conversation.status].map((status, index) => ({
              icon: STATUS_ICONS[status],
              label: t(`conversation.changeStatus.${status}`),
              startsGroup: index === 0,
              onPress: () => changeStatus(status)
            })),
            {
              icon: "arrow-right-left",
              label: t("conversation.transfer.action"),
              onPress: () => setOpenSheet("transfer")
            }
          ]}
        />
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
