import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GroupRow } from "../../components/ui/Group";
import { RECORD_ICONS } from "./recordIcons";

const TITLE_KEYS = {
  lead: "pipeline.newLead",
  company: "records.company.create",
  contact: "records.contact.create"
} as const;

interface Props {
  type: keyof typeof TITLE_KEYS;
  onPress: () => void;
}

export function CreateRecordRow({ type, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupRow
      isAction
      icon={RECORD_ICONS[type]}
      title={t(TITLE_KEYS[type])}
      onPress={onPress}
    />
  );
}
