import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { IconButton } from "../../components/ui/IconButton";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { MediaReference } from "../../services/media/mediaReference";
import { useMediaFile, useUploadProgress } from "./useMediaFile";

interface Props {
  media: MediaReference;
  /** Shown instead while no transfer runs. */
  fallback?: ReactNode;
}

/** Cancels the file's download, or discards the message whose upload is running. */
export function CancelTransferButton({ media, fallback }: Props): ReactNode {
  const { t } = useTranslation();
  const { media: mediaStore, outbox } = useWorkspace();
  const confirmAction = useConfirm();
  const { state } = useMediaFile(media);
  const isUploading = useUploadProgress(media) !== undefined;

  function discardUpload(): void {
    const entry = outbox.entries
      .getState()
      .find(({ upload }) => upload?.mediaId === media.id);
    if (entry) outbox.discardEntry(entry.id);
  }

  function confirmDiscard(): void {
    confirmAction({
      title: t("media.cancelUploadTitle"),
      message: t("media.cancelUploadMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
      onConfirm: discardUpload
    });
  }

  if (isUploading)
    return (
      <IconButton
        icon="x"
        label={t("media.cancelUpload")}
        onPress={confirmDiscard}
      />
    );
  if (state.status !== "downloading") return fallback;
  return (
    <IconButton
      icon="x"
      label={t("media.cancelDownload")}
      onPress={() => mediaStore.cancelDownload(media)}
    />
  );
}
