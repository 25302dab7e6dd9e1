// At 4 bytes a character, the name stays under the file systems' limit of 255 bytes.
const MAX_STEM_LENGTH = 60;
const EXTENSION = /\.\d?[a-z][a-z\d]{0,8}$/i;
const UNSAFE_CHARACTERS = /[^\p{L}\p{N} ._()-]|^\./gu;

/** Returns the extension with its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return EXTENSION.exec(fileName)?.[0] ?? "";
}

/** Returns `fileName` as one path segment. Viewers and players need its extension. */
export function sanitizeFileName(fileName: string): string {
  const extension = getFileExtension(fileName);
  const stem = fileName
    .replace(EXTENSION, "")
    .normalize("NFC")
    .replace(UNSAFE_CHARACTERS, "_");
  return (
    (Array.from(stem).slice(0, MAX_STEM_LENGTH).join("") || "_") + extension
  );
}
