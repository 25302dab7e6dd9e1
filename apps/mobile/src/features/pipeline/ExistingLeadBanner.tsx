import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/ui/Banner";
import { useChildList } from "../../hooks/useChildList";
import { buildRequest } from "../../services/api/requests";
import { buildContactLeadsQuery } from "../contacts/contactQueries";
import { truncateName } from "../records/formatFields";
import { useOpenProfile } from "../records/useOpenProfile";

interface Props {
  contactId: string;
  /** Called before the lead's screen opens. */
  onOpen: () => void;
}

/** Links to the contact's newest lead, if there is one, so that the user does not duplicate it. */
export function ExistingLeadBanner({
  contactId,
  onOpen
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const [lead] = useChildList(
    contactId,
    buildContactLeadsQuery(contactId),
    buildRequest("get", "/leads", { query: { contact_id: contactId } })
  ).items;
  if (!lead) return null;
  return (
    <Banner
      tone="warning"
      icon="info"
      text={t("pipeline.contactHasLead", { name: truncateName(lead.name) })}
      onPress={() => {
        onOpen();
        openProfile({ type: "lead", id: lead.id });
      }}
    />
  );
}
