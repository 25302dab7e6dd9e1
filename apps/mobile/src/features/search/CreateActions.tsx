import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GroupRow } from "../../components/ui/Group";
import type { ProfileReference } from "../../data/recentRecordRepository";
import { CompanyFormSheet } from "../companies/CompanyFormSheet";
import { ContactFormSheet } from "../contacts/ContactFormSheet";
import { CreateLeadSheet } from "../pipeline/CreateLeadSheet";
import { useOpenProfile } from "../records/useOpenProfile";

export function CreateActions(): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const [openSheet, setOpenSheet] = useState<ProfileReference["type"] | null>(
    null
  );
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <GroupRow
        isAction
        icon="user-plus"
        title={t("records.contact.create")}
        onPress={() => setOpenSheet("contact")}
      />
      <GroupRow
        isAction
        icon="building-2"
        title={t("records.company.create")}
        onPress={() => setOpenSheet("company")}
      />
      <GroupRow
        isAction
        icon="handshake"
        title={t("pipeline.newLead")}
        onPress={() => setOpenSheet("lead")}
      />
      {openSheet === "contact" && (
        <ContactFormSheet
          onCreated={({ id }) => openProfile({ type: "contact", id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "company" && (
        <CompanyFormSheet
          onCreated={({ id }) => openProfile({ type: "company", id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "lead" && <CreateLeadSheet onClose={closeSheet} />}
    </>
  );
}
