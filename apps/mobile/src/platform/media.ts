import type { ComponentType } from "react";

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

/**
 * The app's private files. Every path is relative to their root directory, whose absolute path
 * changes when iOS updates the app. A write creates the missing parent directories.
 */
export interface FileStorage {
  getUri(path: string): string;
  /** Returns the names in a directory, or none if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  /** Reports whether a write to `directory` succeeds. It leaves a file there. */
  canWriteTo(directory: string): Promise<boolean>;
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, path: string): Promise<void>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: string): Promise<void>;
  /** Writes the response's body to `path`, whatever its status. */
  downloadFile(transfer: Transfer): Promise<{ status: number }>;
  /** Posts a multipart form with `fields`, and the file at `path` as the part `file`. */
  uploadFile(
    transfer: Transfer,
    form: { mime: string; fields: Record<string, string> }
  ): Promise<{ status: number }>;
}

export interface PickedFile {
  /** Readable only for a short time. */
  uri: string;
  fileName: string;
  mime: string;
  /** Null when the file's provider does not report it. */
  size: number | null;
  width?: number;
  height?: number;
}

/** The system's pickers. Each resolves with no files when the user cancels. */
export interface FilePickers {
  /** Scales each photo down so that neither side exceeds `maxDimension` pixels. */
  pickPhotos(options: {
    maxCount: number;
    maxDimension: number;
  }): Promise<PickedFile[]>;
  /** Opens the camera, and scales its photo like `pickPhotos`. */
  takePhoto(options: { maxDimension: number }): Promise<PickedFile[]>;
  pickFiles(): Promise<PickedFile[]>;
}

export interface LocalFile {
  path: string;
  fileName: string;
  mime: string;
}

/** Passes a stored file to the system or to another app. */
export interface FileExporter {
  /** Resolves with false when the device has no viewer for the file's type. */
  openFile(file: LocalFile): Promise<boolean>;
  shareFile(file: LocalFile): Promise<void>;
  /** Resolves with false when the user cancels. */
  saveFile(file: LocalFile): Promise<boolean>;
}

export interface AudioPlayerProps {
  uri: string;
  isPlaying: boolean;
  rate: number;
  /** The player seeks after it loads, and whenever this object is replaced. */
  seekRequest: { positionSeconds: number };
  onLoad: (durationSeconds: number) => void;
  onProgress: (positionSeconds: number) => void;
  /** The system asked for a pause, as when headphones are unplugged. */
  onInterruption: () => void;
  onEnd: () => void;
  onError: () => void;
}

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

export interface MediaAdapters {
  files: FileStorage;
  pickers: FilePickers;
  exporter: FileExporter;
  /** Plays while it is mounted, and draws nothing. */
  AudioPlayer: ComponentType<AudioPlayerProps>;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
