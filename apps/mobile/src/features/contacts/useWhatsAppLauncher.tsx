import { useNavigation } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChannelIcon } from "../../components/ChannelIcon";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { useToast } from "../../components/ui/ToastProvider";
import { useRecords } from "../../hooks/useRecords";
import { useWorkspace } from "../../hooks/useWorkspace";
import {
  createContact,
  startConversation,
  type ContactFields
} from "./contactMutations";
import { buildConversationsQuery, findContactByPhone } from "./contactQueries";

type Contact = Records["contact"];

/** A contact, or the fields of one to create if its phone is unknown. */
export type Recipient =
  Contact | Pick<ContactFields, "name" | "phone" | "company_id">;

interface WhatsAppLauncher {
  hasConnectedChannel: boolean;
  /** Opens the recipient's conversation on a connected WhatsApp channel, or starts one. */
  openWhatsApp: (recipient: Recipient) => void;
  /** The caller renders it. It asks for the channel when more than one could be meant. */
  channelSheet: ReactNode;
}

export function useWhatsAppLauncher(): WhatsAppLauncher {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const [pendingRecipient, setPendingRecipient] = useState<Recipient>();
  const channels = useRecords({
    recordType: "channel",
    where: "payload ->> 'type' = 'whatsapp' AND payload ->> 'is_connected'",
    orderBy: "payload ->> 'display_name'"
  });

  function findContact(recipient: Recipient): Contact | undefined {
    return "id" in recipient
      ? recipient
      : findContactByPhone(workspace, recipient.phone);
  }

  function listConversations(recipient: Recipient): Records["conversation"][] {
    const contact = findContact(recipient);
    if (!contact) return [];
    return workspace.cache
      .listRecords(buildConversationsQuery(contact.id))
      .filter(({ channel_id }) => channels.some(({ id }) => id === channel_id));
  }

  function openConversation(recipient: Recipient, channelId: string): void {
    const contact =
      findContact(recipient) ?? createContact(workspace, recipient);
    const conversation =
      listConversations(contact).find(
        ({ channel_id }) => channel_id === channelId
      ) ?? startConversation(workspace, contact, channelId);
    setPendingRecipient(undefined);
    navigation.navigate("Conversation", { conversationId: conversation.id });
  }

  function openWhatsApp(recipient: Recipient): void {
    const usedChannelIds = listConversations(recipient).map(
      ({ channel_id }) => channel_id
    );
    const [channelId, ...otherChannelIds] =
      usedChannelIds.length > 0 ? usedChannelIds : channels.map(({ id }) => id);
    if (!channelId) showToast({ text: t("records.whatsApp.noChannel") });
    else if (otherChannelIds.length > 0) setPendingRecipient(recipient);
    else openConversation(recipient, channelId);
  }

  return {
    hasConnectedChannel: channels.length > 0,
    openWhatsApp,
    channelSheet: pendingRecipient && (
      <Sheet
        title={t("records.whatsApp.chooseChannel")}
        onClose={() => setPendingRecipient(undefined)}
      >
        {channels.map(channel => (
          <OptionRow
            key={channel.id}
            leading={<ChannelIcon channelType="whatsapp" size={28} />}
            label={channel.display_name}
            onPress={() => openConversation(pendingRecipient, channel.id)}
          />
        ))}
      </Sheet>
    )
  };
}
