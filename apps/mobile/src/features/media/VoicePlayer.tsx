import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Badge } from "../../components/ui/Badge";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useWorkspace } from "../../hooks/useWorkspace";
import { MIN_TARGET_SIZE } from "../../styles/theme";
import {
  formatDecimal,
  formatDuration,
  MEGABYTE,
  describeDownloadFailure
} from "./fileDescriptions";
import type { MessageMediaProps } from "./messageMediaProps";
import { SeekBar } from "./SeekBar";
import { useMediaFile } from "./useMediaFile";

// Several minutes of speech. A larger clip waits for a tap.
const MAX_PREFETCH_BYTES = 2 * MEGABYTE;
const GAP = 10;

export function VoicePlayer({
  message,
  media,
  width,
  detailColor
}: MessageMediaProps): ReactElement {
  const { t } = useTranslation();
  const { audio } = useWorkspace();
  const { state } = useMediaFile(media, {
    shouldDownload: media.size <= MAX_PREFETCH_BYTES
  });
  const clip = useStore(audio.clip, current =>
    current?.media.id === media.id ? current : null
  );
  const rateText = `${formatDecimal(t, useStore(audio.rate))}×`;
  const durationSeconds = clip?.durationSeconds ?? message.duration_s ?? 0;
  const positionSeconds = clip?.positionSeconds ?? 0;

  function describeClip(): string {
    if (state.status === "failed")
      return describeDownloadFailure(t, state.errorCode);
    if (state.status === "downloading" && clip) return t("media.downloading");
    return clip || durationSeconds > 0
      ? formatDuration(clip ? positionSeconds : durationSeconds)
      : t("media.audio");
  }

  return (
    <View style={[styles.player, { width }]}>
      <View style={styles.controls}>
        {clip?.isPlaying ? (
          <IconButton
            icon="pause"
            variant="filled"
            label={t("media.pauseAudio")}
            onPress={() => audio.pauseClip()}
          />
        ) : (
          <IconButton
            icon={state.status === "failed" ? "rotate-cw" : "play"}
            variant="filled"
            label={t("media.playAudio")}
            onPress={() => void audio.playClip(media)}
          />
        )}
        <SeekBar
          positionSeconds={positionSeconds}
          durationSeconds={durationSeconds}
          onSeek={seconds => audio.seekClip(media, seconds)}
        />
        <Touchable
          aria-label={t("media.playbackRate", { rate: rateText })}
          onPress={() => audio.cycleRate()}
          style={styles.rate}
        >
          <Badge text={rateText} tone="neutral" />
        </Touchable>
      </View>
      <Text variant="caption" color={detailColor} style={styles.detail}>
        {describeClip()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { paddingTop: 4 },
  controls: { flexDirection: "row", alignItems: "center", gap: GAP },
  rate: { justifyContent: "center" },
  detail: {
    marginTop: -10,
    marginLeft: MIN_TARGET_SIZE + GAP,
    fontVariant: ["tabular-nums"],
    pointerEvents: "none"
  }
});
