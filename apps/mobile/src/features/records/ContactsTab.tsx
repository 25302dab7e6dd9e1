import type { Records } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { EmptyState } from "../../components/ui/EmptyState";
import { GroupRow } from "../../components/ui/Group";
import { useChildList } from "../../hooks/useChildList";
import { useWorkspace } from "../../hooks/useWorkspace";
import { buildRequest } from "../../services/api/requests";
import { CompanyPickerSheet } from "../companies/CompanyPickerSheet";
import { ContactFormSheet } from "../contacts/ContactFormSheet";
import { updateContact } from "../contacts/contactMutations";
import { DetailsGroup } from "./DetailsGroup";
import { updateLead } from "./leadMutations";
import { LeadsSection } from "./LeadsSection";
import { LoadFailureNotice } from "./LoadFailureNotice";
import { RecordRow } from "./RecordRow";
import { PAGE_SIZE, ShowMoreButton } from "./ShowMoreButton";

interface Props {
  lead: Records["lead"] | undefined;
  /** The subject itself, or the company of `lead`. */
  company: Records["company"] | undefined;
}

export function ContactsTab({ lead, company }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [openSheet, setOpenSheet] = useState<"contact" | "company" | null>(
    null
  );
  const closeSheet = (): void => setOpenSheet(null);
  const ownContactId = lead?.contact_id ?? null;
  const companyId = lead ? lead.company_id : company?.id;
  // A lead has one contact of its own; any others belong to its company.
  const canAddContact = !ownContactId || !!companyId;

  function attachContact(contact: Records["contact"]): void {
    if (lead && !ownContactId)
      updateLead(workspace, lead, { contact_id: contact.id });
    else if (contact.company_id !== companyId)
      updateContact(workspace, contact, { company_id: companyId });
  }

  function linkCompany(company_id: string | null): void {
    if (lead) updateLead(workspace, lead, { company_id });
    closeSheet();
  }

  return (
    <>
      {canAddContact && (
        <GroupRow
          isAction
          icon="plus"
          title={t("records.contact.add")}
          onPress={() => setOpenSheet("contact")}
        />
      )}
      {ownContactId && (
        <RecordRow
          type="contact"
          id={ownContactId}
          isCompanyOmitted={!!companyId}
        />
      )}
      {companyId && (
        <CompanyContacts companyId={companyId} excludedId={ownContactId} />
      )}
      {!canAddContact && (
        <GroupRow
          isAction
          icon="building-2"
          title={t("records.lead.linkCompany")}
          detail={t("records.lead.linkCompanyReason")}
          onPress={() => setOpenSheet("company")}
        />
      )}
      {!ownContactId && !companyId && (
        <EmptyState icon="users" text={t("records.contact.empty")} />
      )}
      {lead ? (
        <DetailsGroup parentCompany={company} />
      ) : (
        <DetailsGroup record={company} />
      )}
      {!lead && company && (
        <LeadsSection parentField="company_id" parentId={company.id} />
      )}
      {openSheet === "contact" && (
        <ContactFormSheet
          initialFields={{ company_id: companyId }}
          onCreated={attachContact}
          onUseExisting={attachContact}
          onClose={closeSheet}
        />
      )}
      {openSheet === "company" && (
        <CompanyPickerSheet
          selectedId={null}
          onSelect={linkCompany}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function CompanyContacts({
  companyId,
  excludedId
}: {
  companyId: string;
  excludedId: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const contacts = useChildList(
    companyId,
    {
      recordType: "contact",
      where: "payload ->> 'company_id' = ?",
      params: [companyId],
      orderBy: "payload ->> 'name' COLLATE NOCASE",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/contacts", {
      query: { company_id: companyId, limit: PAGE_SIZE }
    })
  );
  if (contacts.items.length === 0 && !excludedId) {
    return (
      <LoadPlaceholder
        source={contacts}
        emptyIcon="users"
        emptyText={t("records.contact.empty")}
      />
    );
  }
  return (
    <>
      {contacts.items
        .filter(contact => contact.id !== excludedId)
        .map(contact => (
          <RecordRow
            key={contact.id}
            type="contact"
            id={contact.id}
            isCompanyOmitted
          />
        ))}
      <LoadFailureNotice source={contacts} />
      <ShowMoreButton list={contacts} />
    </>
  );
}
