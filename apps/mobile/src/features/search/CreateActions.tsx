import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GroupRow } from "../../components/ui/Group";
import type { ProfileReference } from "../../data/recentRecordRepository";
import { CompanyFormSheet } from "../companies/CompanyFormSheet";
import { ContactFormSheet } from "../contacts/ContactFormSheet";
import { CreateLeadSheet } from "../pipeline/CreateLeadSheet";
import { useOpenProfile } from "../records/useOpenProfile";

const ACTIONS = [
  { type: "contact", icon: "user-plus", titleKey: "records.contact.create" },
  { type: "company", icon: "building-2", titleKey: "records.company.create" },
  { type: "lead", icon: "handshake", titleKey: "pipeline.newLead" }
] as const;

interface Props {
  /** False hides the rows. An open form stays, so that a late search result cannot discard it. */
  isVisible: boolean;
  initialName: string;
}

export function CreateActions({ isVisible, initialName }: Props): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const [openSheet, setOpenSheet] = useState<ProfileReference["type"] | null>(
    null
  );
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {isVisible &&
        ACTIONS.map(({ type, icon, titleKey }) => (
          <GroupRow
            key={type}
            isAction
            icon={icon}
            title={t(titleKey)}
            onPress={() => setOpenSheet(type)}
          />
        ))}
      {openSheet === "contact" && (
        <ContactFormSheet
          initialFields={{ name: initialName }}
          onCreated={({ id }) => openProfile({ type: "contact", id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "company" && (
        <CompanyFormSheet
          initialName={initialName}
          onCreated={({ id }) => openProfile({ type: "company", id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "lead" && (
        <CreateLeadSheet initialName={initialName} onClose={closeSheet} />
      )}
    </>
  );
}
