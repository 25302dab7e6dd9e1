import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/ui/IconButton";
import { NewConversationSheet } from "./NewConversationSheet";
import { useWhatsAppLauncher, type Recipient } from "./useWhatsAppLauncher";

/** A header button that starts a WhatsApp conversation with a typed number. */
export function NewConversationButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { openWhatsApp, channelSheet } = useWhatsAppLauncher();

  function submitRecipient(recipient: Recipient): void {
    setIsOpen(false);
    openWhatsApp(recipient);
  }

  return (
    <>
      <IconButton
        icon="square-pen"
        variant="outlined"
        label={t("records.whatsApp.newConversation")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NewConversationSheet
          onSubmit={submitRecipient}
          onClose={() => setIsOpen(false)}
        />
      )}
      {channelSheet}
    </>
  );
}
