import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { useWorkspace } from "../../hooks/useWorkspace";
import { createThemedStyles } from "../../styles/useTheme";
import { discardAttachment, type Attachment } from "./attachments";
import { describeFile, isViewableImage } from "./fileDescriptions";
import { FileIcon } from "./FileIcon";
import { useMediaFile } from "./useMediaFile";

interface Props {
  attachment: Attachment;
  onRemove: () => void;
}

/** One attachment in the composer. Removing it deletes its imported copy. */
export function AttachmentPreview({
  attachment,
  onRemove
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mediaStore = useWorkspace().media;
  const { media } = attachment;
  const { uri } = useMediaFile(media);

  function removeAttachment(): void {
    onRemove();
    discardAttachment(mediaStore, attachment);
  }

  return (
    <View style={styles.preview}>
      {uri !== null && isViewableImage(media.mime) ? (
        <Image source={{ uri }} style={styles.thumbnail} />
      ) : (
        <FileIcon mime={media.mime} />
      )}
      <View style={styles.texts}>
        <Text variant="notice" numberOfLines={1} ellipsizeMode="middle">
          {media.fileName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {describeFile(t, media)}
        </Text>
      </View>
      <IconButton
        icon="x"
        label={t("media.removeAttachment", { fileName: media.fileName })}
        onPress={removeAttachment}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 6,
    paddingVertical: 4,
    borderRadius: 16,
    backgroundColor: colors.muted
  },
  thumbnail: { width: 40, height: 40, borderRadius: 12 },
  texts: { flexGrow: 1, flexShrink: 1, marginLeft: 10 }
}));
