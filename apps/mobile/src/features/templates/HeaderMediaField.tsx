import type { Records, Schemas } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldFrame } from "../../components/ui/FieldFrame";
import { PickerField } from "../../components/ui/PickerField";
import { AttachmentPreview } from "../media/AttachmentPreview";
import type { Attachment } from "../media/attachments";
import { AttachmentSheet } from "../media/AttachmentSheet";

interface Props {
  channel: Records["channel"];
  kind: Schemas["TemplateParameter"]["kind"];
  label: string;
  value: Attachment | null;
  errorMessage?: string;
  onChange: (attachment: Attachment | null) => void;
}

/** Picks the image, video or document of a template's header. */
export function HeaderMediaField({
  channel,
  kind,
  label,
  value,
  errorMessage,
  onChange
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      {value ? (
        <FieldFrame label={label}>
          <AttachmentPreview
            attachment={value}
            onRemove={() => onChange(null)}
          />
        </FieldFrame>
      ) : (
        <PickerField
          label={label}
          valueText={undefined}
          placeholder={t("templates.chooseMedia")}
          errorMessage={errorMessage}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <AttachmentSheet
          limits={channel.limits.media.filter(limit => limit.kind === kind)}
          maxCount={1}
          onSelect={([attachment]) => onChange(attachment ?? null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
