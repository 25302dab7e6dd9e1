import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/ui/Text";
import type { MediaReference } from "../../services/media/mediaReference";
import type { ColorName } from "../../styles/theme";
import { describeFile, describeDownloadFailure } from "./fileDescriptions";
import { convertToPercent, TransferProgress } from "./TransferProgress";
import { useMediaFile, useUploadProgress } from "./useMediaFile";

interface Props {
  media: MediaReference;
  color?: ColorName;
}

/** The line under a file's name: its type and size, a transfer's progress, or a failure. */
export function FileStatus({
  media,
  color = "textSecondary"
}: Props): ReactElement {
  const { t } = useTranslation();
  const { state } = useMediaFile(media);
  const uploadProgress = useUploadProgress(media);
  const progress =
    state.status === "downloading" ? state.progress : uploadProgress;

  if (progress === undefined) {
    return (
      <Text variant="caption" color={color}>
        {state.status === "failed"
          ? describeDownloadFailure(t, state.errorCode)
          : describeFile(t, media)}
      </Text>
    );
  }
  const label = t(
    state.status === "downloading" ? "media.downloading" : "media.uploading"
  );
  return (
    <>
      <Text
        variant="caption"
        color={color}
      >{`${label} ${convertToPercent(progress)}%`}</Text>
      <TransferProgress label={label} progress={progress} />
    </>
  );
}
