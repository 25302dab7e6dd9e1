import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../components/ui/ConfirmProvider";
import { useWorkspace } from "../../../hooks/useWorkspace";
import { discardAttachment, type Attachment } from "../../media/attachments";

/** Holds the composer's attachments. Leaving the screen discards them, after a confirmation. */
export function useAttachments(): [
  Attachment[],
  (attachments: Attachment[]) => void
] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mediaStore = useWorkspace().media;
  const confirmAction = useConfirm();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const count = attachments.length;

  usePreventRemove(count > 0, ({ data }) =>
    confirmAction({
      title: t("conversation.discardAttachmentsTitle"),
      message: t("conversation.discardAttachmentsMessage", { count }),
      confirmLabel: t("common.discard"),
      isDestructive: true,
      onConfirm() {
        attachments.forEach(item => discardAttachment(mediaStore, item));
        navigation.dispatch(data.action);
      }
    })
  );

  return [attachments, setAttachments];
}
