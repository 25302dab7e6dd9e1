import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useToast } from "../../components/ui/ToastProvider";
import { useIsForeground } from "../../hooks/useIsForeground";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { Clip } from "../../services/media/audioPlayback";
import { useMediaActions } from "./useMediaActions";
import { useMediaFile } from "./useMediaFile";

/** Plays the screen's voice messages. A clip goes on when its row scrolls away, and ends on leaving. */
export function AudioHost(): ReactElement | null {
  const { audio } = useWorkspace();
  const clip = useStore(audio.clip);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useFocusEffect(useCallback(() => () => audio.stopClip(), [audio]));
  useEffect(() => {
    if (!isForeground) audio.pauseClip();
  }, [audio, isForeground]);

  return clip && isFocused ? (
    <ClipPlayer key={clip.media.id} clip={clip} />
  ) : null;
}

function ClipPlayer({ clip }: { clip: Clip }): ReactElement | null {
  const { t } = useTranslation();
  const { AudioPlayer } = useServices().platform.media;
  const { audio } = useWorkspace();
  const rate = useStore(audio.rate);
  const { uri } = useMediaFile(clip.media);
  const { openExternally } = useMediaActions(clip.media);
  const showToast = useToast();

  function reportFailure(): void {
    audio.stopClip();
    showToast({
      text: t("media.playbackFailed"),
      action: { label: t("common.open"), onPress: openExternally }
    });
  }

  if (uri === null) return null;
  return (
    <AudioPlayer
      uri={uri}
      isPlaying={clip.isPlaying}
      rate={rate}
      seekRequest={clip.seekRequest}
      onLoad={durationSeconds => audio.updateClip({ durationSeconds })}
      onProgress={positionSeconds => audio.updateClip({ positionSeconds })}
      onInterruption={() => audio.pauseClip()}
      onEnd={() => audio.stopClip()}
      onError={reportFailure}
    />
  );
}
