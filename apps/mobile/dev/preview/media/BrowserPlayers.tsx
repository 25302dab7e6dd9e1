import { useEffect, useRef, type ReactElement } from "react";
import type {
  AudioPlayerProps,
  PdfViewProps
} from "../../../src/platform/media";

export function BrowserAudioPlayer({
  uri,
  isPlaying,
  rate,
  seekRequest,
  onLoad,
  onProgress,
  onEnd,
  onError
}: AudioPlayerProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);

  useEffect(() => {
    if (audioRef.current)
      audioRef.current.currentTime = seekRequest.positionSeconds;
  }, [seekRequest]);

  useEffect(() => {
    const audio = audioRef.current;
    if (!audio) return;
    audio.playbackRate = rate;
    // play() rejects when a pause interrupts it; the error event reports real failures.
    if (isPlaying) audio.play().catch(() => undefined);
    else audio.pause();
  }, [isPlaying, rate]);

  return (
    <audio
      ref={audioRef}
      src={uri}
      onLoadedMetadata={event => onLoad(event.currentTarget.duration)}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}

export function BrowserPdfView({ uri }: PdfViewProps): ReactElement {
  return (
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}
