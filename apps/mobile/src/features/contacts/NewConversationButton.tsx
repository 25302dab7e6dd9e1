import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/ui/IconButton";
import { useToast } from "../../components/ui/ToastProvider";
import { NewConversationSheet } from "./NewConversationSheet";
import { useWhatsAppLauncher, type Recipient } from "./useWhatsAppLauncher";

/** A header button that starts a WhatsApp conversation with a typed number. */
export function NewConversationButton(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const { hasConnectedChannel, openWhatsApp, channelSheet } =
    useWhatsAppLauncher();

  function openForm(): void {
    if (hasConnectedChannel) setIsOpen(true);
    else showToast({ text: t("records.whatsApp.noChannel") });
  }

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
        onPress={openForm}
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
