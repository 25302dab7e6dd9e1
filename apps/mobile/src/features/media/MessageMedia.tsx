import type { Records } from "@trato/shared/api";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { getMessageMedia } from "../../services/media/mediaReference";
import { getMaxContentWidth } from "../conversation/bubble/bubbleStyles";
import { isViewableImage } from "./fileDescriptions";
import { MessageFile } from "./MessageFile";
import { MessageImage } from "./MessageImage";
import { VoicePlayer } from "./VoicePlayer";

const MAX_WIDTH = 293;

interface Props {
  message: Records["message"];
  /** The bubble's own long press, which the controls in it would otherwise intercept. */
  onLongPress?: () => void;
}

/**
 * The media part of a bubble; nothing for a message without media. Audio is played by an
 * `<AudioHost />`, which the screen must render once, outside its list.
 */
export function MessageMedia({
  message,
  onLongPress
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const width = Math.min(
    MAX_WIDTH,
    getMaxContentWidth(useWindowDimensions().width)
  );
  const media = useMemo(() => getMessageMedia(message), [message]);
  const detailColor =
    message.direction === "out" ? "outgoingDetail" : "textSecondary";
  const status = message.media_status;

  if (media) {
    const props = { message, media, width, detailColor, onLongPress } as const;
    if (message.kind === "audio") return <VoicePlayer {...props} />;
    // An image that the server could not decode has no dimensions.
    const hasPreview =
      message.kind !== "file" &&
      isViewableImage(media.mime) &&
      media.aspectRatio !== undefined;
    return hasPreview ? (
      <MessageImage {...props} />
    ) : (
      <MessageFile {...props} />
    );
  }
  if (status === null || status === "ready") return null;
  return (
    <View style={[styles.notice, { maxWidth: width }]}>
      <Icon
        name={status === "pending" ? "cloud-download" : "file-x"}
        color={detailColor}
      />
      <Text variant="detail" color={detailColor} style={styles.noticeText}>
        {t(`media.serverStatus.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 4
  },
  noticeText: { flexShrink: 1, fontStyle: "italic" }
});
