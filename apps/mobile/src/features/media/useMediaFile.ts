import { useEffect } from "react";
import { useStore } from "zustand";
import type { MediaVariant } from "../../data/mediaFileRepository";
import { useServices } from "../../hooks/useServices";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace";
import type { MediaReference } from "../../services/media/mediaReference";
import type { FileState } from "../../services/media/mediaStore";

interface Options {
  variant?: MediaVariant;
  /** Downloads on mount and on reconnection. `media` must then keep its identity between renders. */
  shouldDownload?: boolean;
}

/** Returns a file's state, and its `uri` once it is on the device. */
export function useMediaFile(
  media: MediaReference,
  { variant = "original", shouldDownload = false }: Options = {}
): { state: FileState; uri: string | null } {
  const { files } = useServices().platform.media;
  const mediaStore = useWorkspace().media;
  const isOffline = useIsOffline();
  const state = useStore(mediaStore.fileStates, () =>
    mediaStore.getFileState(media, variant)
  );

  useEffect(() => {
    if (shouldDownload) void mediaStore.downloadFile(media, variant);
  }, [mediaStore, media, variant, shouldDownload, isOffline]);

  return {
    state,
    uri: state.status === "stored" ? files.getUri(state.path) : null
  };
}

/** Returns the sent fraction while the file is being uploaded. */
export function useUploadProgress(media: MediaReference): number | undefined {
  return useStore(
    useWorkspace().uploader.progress,
    progress => progress[media.id]
  );
}
