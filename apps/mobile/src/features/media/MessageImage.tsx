import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { CancelTransferButton } from "./CancelTransferButton";
import { describeDownloadFailure } from "./fileDescriptions";
import { FileStatus } from "./FileStatus";
import type { MessageMediaProps } from "./messageMediaProps";
import { useMediaActions } from "./useMediaActions";
import { useMediaFile, useUploadProgress } from "./useMediaFile";

const STICKER_WIDTH = 128;
// A taller or wider image is cropped; the viewer shows all of it.
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2.5;

export function MessageImage({
  message,
  media,
  width,
  onLongPress
}: MessageMediaProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openMedia } = useMediaActions(media);
  const isUploading = useUploadProgress(media) !== undefined;
  const original = useMediaFile(media);
  const thumbnail = useMediaFile(media, {
    variant: "thumbnail",
    shouldDownload: !!media.thumbnailUrl && original.uri === null
  });
  const uri = thumbnail.uri ?? original.uri;
  const isSticker = message.kind === "sticker";
  const aspectRatio = clamp(
    media.aspectRatio ?? 1,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO
  );

  return (
    <View
      style={[
        styles.frame,
        { width: isSticker ? STICKER_WIDTH : width, aspectRatio }
      ]}
    >
      <Touchable
        aria-label={t(isSticker ? "media.sticker" : "media.openPhoto")}
        onPress={openMedia}
        onLongPress={onLongPress}
        style={[StyleSheet.absoluteFill, uri === null && styles.placeholder]}
      >
        {uri === null ? (
          <>
            <Icon name="image" size={28} />
            {thumbnail.state.status === "failed" && (
              <Text
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.failure}
              >
                {describeDownloadFailure(t, thumbnail.state.errorCode)}
              </Text>
            )}
          </>
        ) : (
          // The key stops a recycled row from showing its previous image while this one decodes.
          <Image
            key={media.id}
            testID="message-image"
            source={{ uri }}
            resizeMode={isSticker ? "contain" : "cover"}
            style={styles.image}
          />
        )}
      </Touchable>
      {isUploading && (
        <View style={styles.upload}>
          <View style={styles.uploadStatus}>
            <FileStatus media={media} />
          </View>
          <CancelTransferButton media={media} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    justifyContent: "flex-end",
    marginVertical: 4,
    borderRadius: 6,
    overflow: "hidden"
  },
  image: { flex: 1 },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 8,
    backgroundColor: colors.muted
  },
  failure: { textAlign: "center" },
  upload: {
    flexDirection: "row",
    alignItems: "center",
    margin: 6,
    paddingLeft: 12,
    borderRadius: 6,
    backgroundColor: colors.surface
  },
  uploadStatus: { flex: 1, gap: 2 }
}));
