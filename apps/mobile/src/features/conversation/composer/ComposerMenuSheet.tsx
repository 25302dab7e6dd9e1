import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "../../../components/ui/MenuSheet";

interface Props {
  hasTemplates: boolean;
  onOpenQuickReplies: () => void;
  onOpenTemplates: () => void;
  onStartNote: () => void;
  onClose: () => void;
}

export function ComposerMenuSheet({
  hasTemplates,
  onOpenQuickReplies,
  onOpenTemplates,
  onStartNote,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <MenuSheet
      title={t("conversation.moreOptions")}
      onClose={onClose}
      items={[
        {
          icon: "zap",
          label: t("quickReplies.title"),
          description: t("quickReplies.hint"),
          onPress: onOpenQuickReplies
        },
        hasTemplates && {
          icon: "layout-template",
          label: t("templates.send"),
          description: t("templates.hint"),
          onPress: onOpenTemplates
        },
        {
          icon: "sticky-note",
          label: t("conversation.note.start"),
          description: t("conversation.note.notice"),
          onPress: onStartNote
        }
      ]}
    />
  );
}
