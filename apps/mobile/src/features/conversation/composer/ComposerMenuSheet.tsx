import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow } from "../../../components/ui/OptionRow";
import { Sheet } from "../../../components/ui/Sheet";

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

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={t("conversation.moreOptions")} onClose={onClose}>
      <OptionRow
        icon="zap"
        label={t("quickReplies.title")}
        description={t("quickReplies.hint")}
        onPress={() => runAction(onOpenQuickReplies)}
      />
      {hasTemplates && (
        <OptionRow
          icon="layout-template"
          label={t("templates.send")}
          description={t("templates.hint")}
          onPress={() => runAction(onOpenTemplates)}
        />
      )}
      <OptionRow
        icon="sticky-note"
        label={t("conversation.note.start")}
        description={t("conversation.note.notice")}
        onPress={() => runAction(onStartNote)}
      />
    </Sheet>
  );
}
