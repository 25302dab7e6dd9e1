import { memo, type ReactElement } from "react";
import { Avatar } from "../../components/ui/Avatar";
import { GroupRow } from "../../components/ui/Group";
import type { ProfileReference } from "../../data/recentRecordRepository";
import { useRecord } from "../../hooks/useRecords";
import { useCachedContact } from "../contacts/useContact";
import { formatFields, joinDetails } from "./formatFields";
import { useOpenProfile } from "./useOpenProfile";

/** A cached lead, company or contact, which opens its screen. */
export const RecordRow = memo(function RecordRow({
  type,
  id,
  typeLabel
}: ProfileReference & { typeLabel?: string }): ReactElement | null {
  const openProfile = useOpenProfile();
  const lead = useRecord("lead", type === "lead" ? id : null);
  const contact = useCachedContact(type === "contact" ? id : lead?.contact_id);
  const company = useRecord(
    "company",
    type === "company" ? id : (lead ?? contact)?.company_id
  );
  const record = { lead, contact, company }[type];
  if (!record) return null;
  const { phone, email, tax_id } = formatFields(contact ?? record);

  return (
    <GroupRow
      leading={<Avatar name={record.name} size={40} />}
      title={record.name}
      detail={joinDetails([
        typeLabel,
        phone || email || tax_id,
        type !== "company" && company?.name,
        record.tags.join(", ")
      ])}
      onPress={() => openProfile({ type, id })}
    />
  );
});
