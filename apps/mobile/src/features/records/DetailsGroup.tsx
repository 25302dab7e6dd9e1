import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, GroupRow, SectionHeading } from "../../components/ui/Group";
import { Icon } from "../../components/ui/Icon";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { formatFields } from "./formatFields";
import { useOpenProfile } from "./useOpenProfile";

const FIELDS = [
  { name: "phone", icon: "phone" },
  { name: "email", icon: "mail" },
  { name: "tax_id", icon: "id-card" }
] as const;

interface Props {
  record?: Records["company" | "contact"];
  /** The company that the lead or contact belongs to. */
  parentCompany?: Records["company"];
}

/** The fields of `record`, each copied by a tap, and a link to `parentCompany`. */
export function DetailsGroup({
  record,
  parentCompany
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const { clipboard } = useServices().platform;
  const showToast = useToast();
  const texts = formatFields(record);
  const filledFields = FIELDS.filter(field => texts[field.name]);
  if (filledFields.length === 0 && !parentCompany) return null;

  function copyText(text: string): void {
    clipboard.copyText(text);
    showToast({ text: t("records.copied") });
  }

  return (
    <>
      <SectionHeading title={t("records.details")} />
      <Group>
        {filledFields.map(({ name, icon }) => (
          <GroupRow
            key={name}
            icon={icon}
            title={texts[name]}
            maxLineCount={0}
            isTitleNumeric={name !== "email"}
            detail={t(`records.fields.${name}`)}
            trailing={<Icon name="copy" size={16} />}
            accessibilityHint={t("records.copy")}
            onPress={() => copyText(texts[name])}
          />
        ))}
        {parentCompany && (
          <GroupRow
            icon="building-2"
            title={parentCompany.name}
            detail={t("records.types.company")}
            trailing={<Icon name="chevron-right" size={16} />}
            onPress={() =>
              openProfile({ type: "company", id: parentCompany.id })
            }
          />
        )}
      </Group>
    </>
  );
}
