import { useState, type ReactElement } from "react";
import type { ProfileReference } from "../../data/recentRecordRepository";
import { CompanyFormSheet } from "../companies/CompanyFormSheet";
import { ContactFormSheet } from "../contacts/ContactFormSheet";
import { CreateLeadSheet } from "../pipeline/CreateLeadSheet";
import { CreateRecordRow } from "../records/CreateRecordRow";
import { useOpenProfile } from "../records/useOpenProfile";

const RECORD_TYPES = ["contact", "company", "lead"] as const;

interface Props {
  /** False hides the rows. An open form stays, so that a late search result cannot discard it. */
  isVisible: boolean;
  initialName: string;
}

export function CreateActions({ isVisible, initialName }: Props): ReactElement {
  const openProfile = useOpenProfile();
  const [openSheet, setOpenSheet] = useState<ProfileReference["type"] | null>(
    null
  );
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {isVisible &&
        RECORD_TYPES.map(type => (
          <CreateRecordRow
            key={type}
            type={type}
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
