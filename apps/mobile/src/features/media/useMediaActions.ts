import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { describeError } from "../../i18n/describeError";
import type { LocalFile } from "../../platform/media";
import { logWarning } from "../../services/logger";
import type { MediaReference } from "../../services/media/mediaReference";
import {
  formatFileSize,
  isViewableImage,
  MEGABYTE,
  PDF_MIME
} from "./fileDescriptions";

const DOWNLOAD_WARNING_BYTES = 100 * MEGABYTE;

interface MediaActions {
  /** Shows an image or a PDF in the app, and any other file with `openExternally`. */
  openMedia: () => void;
  /** Uses the system's viewer, or the share sheet if there is none. */
  openExternally: () => void;
  downloadMedia: () => void;
  shareMedia: () => void;
  saveMedia: () => void;
}

/** Returns what the user can do with a file. Each action downloads it first if needed. */
export function useMediaActions(media: MediaReference): MediaActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exporter } = useServices().platform.media;
  const mediaStore = useWorkspace().media;
  const confirmAction = useConfirm();
  const showToast = useToast();

  function confirmLargeDownload(onConfirm: () => void): void {
    const { status } = mediaStore.getFileState(media);
    if (media.size <= DOWNLOAD_WARNING_BYTES || status !== "remote")
      return onConfirm();
    confirmAction({
      title: t("media.largeDownloadTitle"),
      message: t("media.largeDownloadMessage", {
        size: formatFileSize(t, media.size)
      }),
      confirmLabel: t("media.download"),
      onConfirm
    });
  }

  async function downloadAndExport(
    exportFile?: (file: LocalFile) => Promise<void>
  ): Promise<void> {
    const path = await mediaStore.downloadFile(media);
    // A viewer must not open over a screen that the user went to during the download.
    if (!navigation.isFocused()) return;
    const state = mediaStore.getFileState(media);
    if (state.status === "failed")
      showToast({ text: describeError(t, state.errorCode) });
    if (path === null) return;
    try {
      await exportFile?.({ path, fileName: media.fileName, mime: media.mime });
    } catch (error) {
      logWarning("media", error);
      showToast({ text: t("errors.unknown") });
    }
  }

  function buildAction(
    exportFile?: (file: LocalFile) => Promise<void>
  ): () => void {
    return () => confirmLargeDownload(() => void downloadAndExport(exportFile));
  }

  const openExternally = buildAction(async file => {
    if (!(await exporter.openFile(file))) await exporter.shareFile(file);
  });

  return {
    openMedia() {
      if (media.mime === PDF_MIME || isViewableImage(media.mime))
        confirmLargeDownload(() =>
          navigation.navigate("MediaViewer", { media })
        );
      else if (mediaStore.getFileState(media).status !== "downloading")
        openExternally();
    },
    openExternally,
    downloadMedia: buildAction(),
    shareMedia: buildAction(file => exporter.shareFile(file)),
    saveMedia: buildAction(async file => {
      if (await exporter.saveFile(file)) showToast({ text: t("media.saved") });
    })
  };
}
