import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, SectionHeading } from "../../components/ui/Group";
import { useChildList } from "../../hooks/useChildList";
import { buildRequest } from "../../services/api/requests";
import { CreateRecordRow } from "./CreateRecordRow";
import { LoadFailureNotice } from "./LoadFailureNotice";
import { RecordRow } from "./RecordRow";
import { PAGE_SIZE, ShowMoreButton } from "./ShowMoreButton";

interface Props {
  parentField: "contact_id" | "company_id";
  parentId: string;
  onCreate?: () => void;
}

/** The leads of a contact or company. */
export function LeadsSection({
  parentField,
  parentId,
  onCreate
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const leads = useChildList(
    parentId,
    {
      recordType: "lead",
      where: `payload ->> '${parentField}' = ?`,
      params: [parentId],
      orderBy: "payload ->> 'name' COLLATE NOCASE",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/leads", {
      query: { [parentField]: parentId, limit: PAGE_SIZE }
    })
  );
  if (leads.items.length === 0 && !onCreate) return null;
  return (
    <>
      <SectionHeading title={t("records.lead.plural")} />
      <Group>
        {leads.items.map(lead => (
          <RecordRow
            key={lead.id}
            type="lead"
            id={lead.id}
            isCompanyOmitted={parentField === "company_id"}
          />
        ))}
        {onCreate && <CreateRecordRow type="lead" onPress={onCreate} />}
      </Group>
      <LoadFailureNotice source={leads} />
      <ShowMoreButton list={leads} />
    </>
  );
}
