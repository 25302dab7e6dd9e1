"""Builds real image and audio files, and uploads them."""

from io import BytesIO
from pathlib import Path
from uuid import uuid4

import av
from PIL import ExifTags, Image

SAMPLE_RATE = 48_000


def build_image(size=(1600, 1200), image_format="JPEG", orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    Image.new("L", size).save(output, image_format, exif=exif)
    return output.getvalue()


def build_audio(duration_s=3, container_format="ogg", codec="libopus"):
    frame = av.AudioFrame("s16", "mono", SAMPLE_RATE * duration_s)
    frame.sample_rate = SAMPLE_RATE
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    output = BytesIO()
    with av.open(output, "w", container_format) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


def post_file(user, content=b"0123456789", name="nota.txt", mime="text/plain", **fields):
    form = {"id": str(uuid4()), **fields}
    return user.post("/media", data=form, files={"file": (name, content, mime)})


def upload_file(*arguments, **options):
    return post_file(*arguments, **options).raise_for_status().json()


def count_objects(settings, tenant):
    return len(list(Path(settings.media_store).glob(f"{tenant.organization.id}/*")))
