import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { CancelTransferButton } from "./CancelTransferButton";
import { formatDuration } from "./fileDescriptions";
import { FileIcon } from "./FileIcon";
import { FileStatus } from "./FileStatus";
import type { MessageMediaProps } from "./messageMediaProps";
import { useMediaActions } from "./useMediaActions";
import { useMediaFile } from "./useMediaFile";

export function MessageFile({
  message,
  media,
  width,
  detailColor,
  onLongPress
}: MessageMediaProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useMediaFile(media).state;
  const { openMedia } = useMediaActions(media);
  // A recorded video has no name of its own.
  const title =
    message.kind === "video" && message.duration_s !== null
      ? t("media.video", { duration: formatDuration(message.duration_s) })
      : media.fileName;

  return (
    <View style={[styles.row, { width }]}>
      <Touchable
        onPress={openMedia}
        onLongPress={onLongPress}
        style={styles.file}
      >
        <FileIcon mime={media.mime} />
        <View style={styles.texts}>
          <Text numberOfLines={2}>{title}</Text>
          <FileStatus media={media} color={detailColor} />
        </View>
        {status === "remote" && <Icon name="download" color={detailColor} />}
        {status === "failed" && <Icon name="rotate-cw" color="danger" />}
      </Touchable>
      <CancelTransferButton media={media} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  file: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 4
  },
  texts: { flex: 1, gap: 2 }
});
