"""Generated files that stand in for what customers send."""

import math
from array import array
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from io import BytesIO

import av
from PIL import Image, ImageDraw

from dev.documents import build_pdf

VOICE_NOTE_SECONDS = 6

_SAMPLE_RATE = 16_000
_FRAME_RATE = 10


@dataclass(frozen=True)
class SampleFile:
    file_name: str
    mime: str
    build_content: Callable[[], bytes]


def _draw_kitchen() -> Image.Image:
    image = Image.new("RGB", (1200, 900), "#ece6dc")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 790, 1200, 900), "#b9ab98")
    canvas.rounded_rectangle((930, 190, 1130, 790), 14, "#c5cacd")
    canvas.rectangle((930, 410, 1130, 416), "#8f979c")
    canvas.rectangle((70, 510, 910, 540), "#33312f")
    for left in range(80, 900, 205):
        canvas.rectangle((left, 130, left + 199, 350), "#b07f4f")
        canvas.rectangle((left, 546, left + 199, 790), "#5d7566")
        canvas.rounded_rectangle((left + 60, 570, left + 140, 578), 4, "#e3cf9d")
    return image


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


@cache
def _build_photo() -> bytes:
    return _encode_image(_draw_kitchen(), "JPEG")


@cache
def _build_sticker() -> bytes:
    image = Image.new("RGBA", (512, 512))
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((24, 24, 488, 488), "#ffcc4d", "white", 16)
    canvas.ellipse((160, 160, 210, 240), "#664500")
    canvas.ellipse((302, 160, 352, 240), "#664500")
    canvas.chord((136, 190, 376, 400), 0, 180, "#664500")
    return _encode_image(image, "WEBP")


@cache
def _build_voice_note() -> bytes:
    """Return a rising scale of one note a second, in mono Ogg/Opus as WhatsApp records it."""
    samples = array("h")
    for index in range(VOICE_NOTE_SECONDS * _SAMPLE_RATE):
        note_index, seconds = divmod(index / _SAMPLE_RATE, 1)
        frequency = 262 * 2 ** (note_index / 6)
        samples.append(round(6000 * (1 - seconds) * math.sin(math.tau * frequency * seconds)))
    frame = av.AudioFrame("s16", "mono", len(samples))
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = _SAMPLE_RATE
    output = BytesIO()
    with av.open(output, "w", "ogg") as container:
        stream = container.add_stream("libopus", rate=_SAMPLE_RATE, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


@cache
def _build_video() -> bytes:
    kitchen = _draw_kitchen()
    output = BytesIO()
    with av.open(output, "w", "mp4") as container:
        stream = container.add_stream("h264", rate=_FRAME_RATE, width=480, height=640)
        for left in range(0, 720, 24):
            view = kitchen.crop((left, 120, left + 480, 760))
            container.mux(stream.encode(av.VideoFrame.from_image(view)))
        container.mux(stream.encode(None))
    return output.getvalue()


def _build_receipt() -> bytes:
    lines = ["Valor: R$ 4.470,00", "Favorecido: Ipê Móveis Planejados", "Descrição: entrada de 30%"]
    return build_pdf("Comprovante de Pix", lines)


# By WhatsApp message type.
SAMPLE_FILES = {
    "image": SampleFile("cozinha.jpg", "image/jpeg", _build_photo),
    "sticker": SampleFile("figurinha.webp", "image/webp", _build_sticker),
    "audio": SampleFile("audio.ogg", "audio/ogg; codecs=opus", _build_voice_note),
    "video": SampleFile("ambiente.mp4", "video/mp4", _build_video),
    "document": SampleFile("comprovante.pdf", "application/pdf", _build_receipt),
}


def get_sample_file(media_id: str) -> SampleFile:
    """An id such as `audio-1` names its type. Any other id is a photo."""
    return SAMPLE_FILES.get(media_id.partition("-")[0], SAMPLE_FILES["image"])
