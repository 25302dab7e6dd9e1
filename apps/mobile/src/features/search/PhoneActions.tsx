import { formatPhoneNumber } from "@trato/shared/phone";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GroupRow } from "../../components/ui/Group";
import { ContactFormSheet } from "../contacts/ContactFormSheet";
import { useWhatsAppLauncher } from "../contacts/useWhatsAppLauncher";
import { RECORD_ICONS } from "../records/recordIcons";
import { useOpenProfile } from "../records/useOpenProfile";

interface Props {
  /** The query, in E.164. */
  phone: string;
  hasContact: boolean;
}

/** What the user can do with a query that is a phone number. */
export function PhoneActions({ phone, hasContact }: Props): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const [isCreating, setIsCreating] = useState(false);
  const { openWhatsApp, channelSheet } = useWhatsAppLauncher();
  const formattedPhone = formatPhoneNumber(phone);
  return (
    <>
      <GroupRow
        isAction
        icon="message-circle"
        title={t("search.messageNumber")}
        detail={formattedPhone}
        onPress={() =>
          openWhatsApp({ name: formattedPhone, phone, company_id: null })
        }
      />
      {!hasContact && (
        <GroupRow
          isAction
          icon={RECORD_ICONS.contact}
          title={t("search.saveNumber")}
          onPress={() => setIsCreating(true)}
        />
      )}
      {isCreating && (
        <ContactFormSheet
          initialFields={{ phone }}
          onCreated={({ id }) => openProfile({ type: "contact", id })}
          onClose={() => setIsCreating(false)}
        />
      )}
      {channelSheet}
    </>
  );
}
