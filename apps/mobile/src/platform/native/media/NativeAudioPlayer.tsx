import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import Video, { type VideoRef } from "react-native-video";
import type { AudioPlayerProps } from "../../media";

export function NativeAudioPlayer({
  uri,
  isPlaying,
  rate,
  seekRequest,
  onLoad,
  onProgress,
  onInterruption,
  onEnd,
  onError
}: AudioPlayerProps): ReactElement {
  const playerRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  const [isLoaded, setIsLoaded] = useState(false);
  // On iOS, a change of `rate` makes a paused player play for 100 ms.
  const [appliedRate, setAppliedRate] = useState(rate);
  if (isPlaying && appliedRate !== rate) setAppliedRate(rate);

  useEffect(() => {
    if (isLoaded) playerRef.current?.seek(seekRequest.positionSeconds);
  }, [isLoaded, seekRequest]);

  return (
    <Video
      ref={playerRef}
      source={source}
      paused={!isPlaying || !isLoaded}
      rate={appliedRate}
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => {
        setIsLoaded(true);
        onLoad(duration);
      }}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onAudioBecomingNoisy={onInterruption}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) onInterruption();
      }}
      onEnd={onEnd}
      onError={onError}
    />
  );
}
