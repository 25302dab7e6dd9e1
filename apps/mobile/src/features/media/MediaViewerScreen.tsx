import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StackScreen } from "../../components/StackScreen";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../hooks/useServices";
import { describeError } from "../../i18n/describeError";
import type { StackRouteProps } from "../../navigation/routes";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { describeFile, getFileIcon, PDF_MIME } from "./fileDescriptions";
import { FileStatus } from "./FileStatus";
import { useMediaActions } from "./useMediaActions";
import { useMediaFile } from "./useMediaFile";
import { ZoomableImage } from "./ZoomableImage";

/** Shows a PDF or an image. An image's thumbnail is shown until its original arrives. */
export function MediaViewerScreen({
  route
}: StackRouteProps<"MediaViewer">): ReactElement {
  const { media } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useServices().platform.media;
  const actions = useMediaActions(media);
  const { state, uri: originalUri } = useMediaFile(media, {
    shouldDownload: true
  });
  const thumbnail = useMediaFile(media, { variant: "thumbnail" });
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const uri = originalUri ?? thumbnail.uri;

  function renderContent(): ReactElement {
    if (uri === null)
      return (
        <EmptyState
          icon={getFileIcon(media.mime)}
          text={describeFile(t, media)}
        />
      );
    if (uri === unreadableUri) {
      return (
        <EmptyState icon="file-x" text={t("media.previewFailed")}>
          <Button
            isCompact
            variant="secondary"
            label={t("media.openExternally")}
            onPress={actions.openExternally}
          />
        </EmptyState>
      );
    }
    const viewProps = { uri, onError: () => setUnreadableUri(uri) };
    return media.mime === PDF_MIME ? (
      <PdfView {...viewProps} />
    ) : (
      <ZoomableImage
        {...viewProps}
        label={media.fileName}
        aspectRatio={media.aspectRatio}
      />
    );
  }

  return (
    <StackScreen
      title={
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {media.fileName}
        </Text>
      }
      actions={
        <>
          <IconButton
            icon="share-2"
            label={t("media.share")}
            isDisabled={originalUri === null}
            onPress={actions.shareMedia}
          />
          <IconButton
            icon="download"
            label={t("media.save")}
            isDisabled={originalUri === null}
            onPress={actions.saveMedia}
          />
        </>
      }
    >
      <View style={styles.content}>{renderContent()}</View>
      {state.status !== "stored" && (
        <View style={styles.footer}>
          {state.status === "failed" && (
            <Text role="alert" variant="detail" color="danger">
              {describeError(t, state.errorCode)}
            </Text>
          )}
          {state.status === "downloading" ? (
            <FileStatus media={media} />
          ) : (
            <Button
              isCompact
              variant="secondary"
              label={t(
                state.status === "failed" ? "common.retry" : "media.download"
              )}
              onPress={actions.downloadMedia}
            />
          )}
        </View>
      )}
    </StackScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  title: { flex: 1 },
  content: { flex: 1, justifyContent: "center", backgroundColor: colors.muted },
  footer: { gap: 8, padding: GUTTER }
}));
