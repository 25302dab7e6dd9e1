import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GroupRow } from "../../components/ui/Group";
import { CompanyFormSheet } from "../companies/CompanyFormSheet";
import { ContactFormSheet } from "../contacts/ContactFormSheet";
import { CreateLeadSheet } from "../pipeline/CreateLeadSheet";
import type { ProfileReference } from "../records/subject";

export function CreateActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        title={t("search.createLead")}
        onPress={() => setOpenSheet("lead")}
      />
      {openSheet === "contact" && (
        <ContactFormSheet
          onCreated={({ id }) =>
            navigation.navigate("Contact", { contactId: id })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === "company" && (
        <CompanyFormSheet
          onSaved={({ id }) =>
            navigation.navigate("Record", {
              subjectType: "company",
              subjectId: id
            })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === "lead" && <CreateLeadSheet onClose={closeSheet} />}
    </>
  );
}
