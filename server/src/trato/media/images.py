"""Image dimensions and thumbnails."""

import math
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

# The JPEG decoder halves an image up to three times, while its longer side keeps this length.
MIN_DECODED_SIDE_PIXELS = 640
# Half of the 1,600 pixels to which the app scales a photo, which then needs no resampling.
MAX_THUMBNAIL_SIZE = (800, 800)
# Bounds the memory of one decoded image. A JPEG is counted at its reduced decoding size.
MAX_DECODED_PIXELS = 25_000_000

_MIME_BY_FORMAT = {
    "JPEG": "image/jpeg",
    # A JPEG with extra frames, as phone cameras write for HDR.
    "MPO": "image/jpeg",
    "PNG": "image/png",
    "WEBP": "image/webp",
    "GIF": "image/gif",
}
_QUARTER_TURN_ORIENTATIONS = (5, 6, 7, 8)


@dataclass(frozen=True)
class Thumbnail:
    content: bytes
    is_jpeg: bool


@dataclass(frozen=True)
class ImageDetails:
    mime: str
    width: int
    height: int
    thumbnail: Thumbnail


def inspect_image(source: IO[bytes]) -> ImageDetails | None:
    """Return None unless `source` is a decodable image within MAX_DECODED_PIXELS."""
    try:
        with Image.open(source, formats=("JPEG", "PNG", "WEBP", "GIF")) as image:
            width, height = image.size
            scale = MIN_DECODED_SIDE_PIXELS / max(width, height)
            image.draft("RGB", (math.ceil(width * scale), math.ceil(height * scale)))
            if image.width * image.height > MAX_DECODED_PIXELS:
                return None
            if image.getexif().get(ExifTags.Base.Orientation) in _QUARTER_TURN_ORIENTATIONS:
                width, height = height, width
            mime = _MIME_BY_FORMAT[str(image.format)]
            return ImageDetails(mime, width, height, _render_thumbnail(image))
    except Exception:
        # Pillow has no common error type: damaged EXIF raises IndexError or struct.error.
        return None


def _render_thumbnail(image: Image.Image) -> Thumbnail:
    is_opaque = not image.has_transparency_data
    mode = "RGB" if is_opaque else "RGBA"
    thumbnail = image if image.mode == mode else image.convert(mode)
    thumbnail.thumbnail(MAX_THUMBNAIL_SIZE, Image.Resampling.HAMMING)
    ImageOps.exif_transpose(thumbnail, in_place=True)
    # The JPEG encoder would copy the source's comment.
    thumbnail.info.clear()
    output = BytesIO()
    # JPEG encodes ten times faster than WebP, but has no alpha channel.
    if is_opaque:
        thumbnail.save(output, "JPEG", quality=50)
    else:
        thumbnail.save(output, "WEBP", quality=75, method=0)
    return Thumbnail(output.getvalue(), is_jpeg=is_opaque)
