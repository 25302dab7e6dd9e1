"""Normalization of the file name and MIME type that a sender declares."""

import mimetypes
import re
import unicodedata

DEFAULT_MIME = "application/octet-stream"
MAX_FILE_NAME_LENGTH = 150

_DEFAULT_STEM = "arquivo"
_EXTENSION_PATTERN = re.compile(r"\.[0-9]?[A-Za-z][A-Za-z0-9]{0,8}\Z")
_MIME_PATTERN = re.compile(r"[a-z0-9.+-]{1,127}/[a-z0-9._+-]{1,127}")
# Control characters, unpaired surrogates, and direction overrides that disguise an extension.
_UNSAFE_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]")
_OFFICE_MIME_PREFIX = "application/vnd.openxmlformats-officedocument"

# Python's own table lacks these types, and a minimal system has no /etc/mime.types.
mimetypes.add_type(f"{_OFFICE_MIME_PREFIX}.wordprocessingml.document", ".docx")
mimetypes.add_type(f"{_OFFICE_MIME_PREFIX}.spreadsheetml.sheet", ".xlsx")
mimetypes.add_type(f"{_OFFICE_MIME_PREFIX}.presentationml.presentation", ".pptx")
mimetypes.add_type("audio/mp4", ".m4a")


def normalize_mime(declared_mime: str | None, file_name: str | None) -> str:
    """Drop the parameters of `declared_mime`. If it is unspecific, use the file extension."""
    mime = (declared_mime or "").split(";")[0].strip().lower()
    if mime != DEFAULT_MIME and _MIME_PATTERN.fullmatch(mime):
        return mime
    _, extension = split_extension(file_name or "")
    return mimetypes.guess_type(f"file{extension}")[0] or DEFAULT_MIME


def normalize_file_name(file_name: str | None, mime: str) -> str:
    """Return a name without directories. A name without an extension gets that of `mime`."""
    text = unicodedata.normalize("NFC", _UNSAFE_CHARACTERS.sub("", file_name or ""))
    stem, extension = split_extension(re.split(r"[/\\]", text)[-1].strip(" .") or _DEFAULT_STEM)
    if not extension and mime != DEFAULT_MIME:
        extension = mimetypes.guess_extension(mime, strict=False) or ""
    return stem[: MAX_FILE_NAME_LENGTH - len(extension)] + extension


def split_extension(file_name: str) -> tuple[str, str]:
    """Return the stem and the extension. "Sr. Silva" and "Tabela 01.2027" have no extension."""
    match = _EXTENSION_PATTERN.search(file_name)
    return (file_name[: match.start()], match.group()) if match else (file_name, "")
