import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { Avatar } from "../../components/ui/Avatar";
import { GroupRow } from "../../components/ui/Group";
import { useRecord } from "../../hooks/useRecords";
import { formatFields, joinDetails } from "./formatFields";
import type { ProfileReference } from "./subject";

/** A cached lead, company or contact, which opens its screen. */
export const RecordRow = memo(function RecordRow({
  type,
  id,
  typeLabel
}: ProfileReference & { typeLabel?: string }): ReactElement | null {
  const navigation = useNavigation();
  const record = useRecord(type, id);
  const company = useRecord(
    "company",
    record && "company_id" in record ? record.company_id : null
  );
  const leadContact = useRecord(
    "contact",
    record && "contact_id" in record ? record.contact_id : null
  );
  if (!record) return null;
  const { phone, email, tax_id } = formatFields(leadContact ?? record);

  function openRecord(): void {
    if (type === "contact") navigation.navigate("Contact", { contactId: id });
    else navigation.navigate("Record", { subjectType: type, subjectId: id });
  }

  return (
    <GroupRow
      leading={<Avatar name={record.name} size={40} />}
      title={record.name}
      detail={joinDetails([
        typeLabel,
        phone || email || tax_id,
        company?.name,
        record.tags.join(", ")
      ])}
      onPress={openRecord}
    />
  );
});
