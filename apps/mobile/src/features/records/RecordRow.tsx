import { memo, type ReactElement } from "react";
import { Avatar } from "../../components/ui/Avatar";
import { GroupRow } from "../../components/ui/Group";
import type { ProfileReference } from "../../data/recentRecordRepository";
import { useRecord } from "../../hooks/useRecords";
import { formatFields, joinDetails } from "./formatFields";
import { useOpenProfile } from "./useOpenProfile";

/** A cached lead, company or contact, which opens its screen. */
export const RecordRow = memo(function RecordRow({
  type,
  id,
  typeLabel
}: ProfileReference & { typeLabel?: string }): ReactElement | null {
  const openProfile = useOpenProfile();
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
      onPress={() => openProfile({ type, id })}
    />
  );
});
