import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/ui/Avatar";
import { GroupRow } from "../../components/ui/Group";
import type { ProfileReference } from "../../data/recentRecordRepository";
import { useRecord, useRecords } from "../../hooks/useRecords";
import { useCachedContact } from "../contacts/useContact";
import { CARD_ORDER } from "../pipeline/boardRequests";
import { formatCardValue } from "../pipeline/formatCardValue";
import { useCardStage } from "../pipeline/usePipelines";
import { formatFields, joinDetails, truncateName } from "./formatFields";
import { buildSubjectFilter } from "./subject";
import { useOpenProfile } from "./useOpenProfile";

interface Props extends ProfileReference {
  typeLabel?: string;
  /** True on a screen that already names the record's company. */
  isCompanyOmitted?: boolean;
}

/** A cached lead, company or contact, which opens its screen. */
export const RecordRow = memo(function RecordRow({
  type,
  id,
  typeLabel,
  isCompanyOmitted = type === "company"
}: Props): ReactElement | null {
  const openProfile = useOpenProfile();
  const lead = useRecord("lead", type === "lead" ? id : null);
  const contact = useCachedContact(type === "contact" ? id : lead?.contact_id);
  const company = useRecord(
    "company",
    type === "company" ? id : (lead ?? contact)?.company_id
  );
  const cardSummary = useCardSummary(id);
  const record = { lead, contact, company }[type];
  if (!record) return null;
  const { phone, email, tax_id } = formatFields(contact ?? record);

  return (
    <GroupRow
      leading={<Avatar name={record.name} size={40} />}
      title={record.name}
      detail={joinDetails([
        typeLabel,
        // The card tells a lead from the contact that has the same name and phone.
        (lead && cardSummary) || phone || email || tax_id,
        !isCompanyOmitted && company?.name,
        record.tags.join(", ")
      ])}
      onPress={() => openProfile({ type, id })}
    />
  );
});

/** Returns the stage and value of the subject's most recently moved card, if one is cached. */
function useCardSummary(subjectId: string): string | undefined {
  const { t } = useTranslation();
  const [card] = useRecords({
    recordType: "card",
    ...buildSubjectFilter(subjectId),
    orderBy: CARD_ORDER
  });
  const stage = useCardStage(card);
  return (
    card &&
    joinDetails([stage && truncateName(stage.name), formatCardValue(t, card)])
  );
}
