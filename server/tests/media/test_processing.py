import signal
from io import BytesIO

import av
import pytest
from PIL import ExifTags, Image
from structlog.testing import capture_logs

from tests.support.media_files import build_audio, build_image, post_file, upload_file


def stop_transcoder_with_signal(monkeypatch, signal_number):
    command = ["sh", "-c", f"kill -{signal_number} $$"]
    monkeypatch.setattr("trato.media.recordings._TRANSCODER_COMMAND", command)


@pytest.mark.parametrize(
    ("name", "mime"),
    [
        ("voz.oga", "audio/ogg; codecs=opus"),
        ("voz", "application/octet-stream"),
        ("voz.mp3", "audio/mpeg"),
    ],
)
def test_ogg_opus_is_served_as_m4a_whatever_its_name(agent, name, mime):
    media = upload_file(agent, build_audio(duration_s=3), name, mime)

    assert (media["file_name"], media["mime"], media["duration_s"]) == ("voz.m4a", "audio/mp4", 3)
    with av.open(BytesIO(agent.get(media["url"]).content)) as container:
        assert container.streams.audio[0].codec_context.name == "aac"
        assert container.duration / av.time_base == pytest.approx(3, abs=0.1)


def test_transcoded_audio_is_served_in_byte_ranges(agent):
    media = upload_file(agent, build_audio(), "voz.oga", "audio/ogg")

    response = agent.get(media["url"], headers={"Range": "bytes=4-10"})

    assert response.content == b"ftypM4A"
    assert response.headers["Content-Range"] == f"bytes 4-10/{media['size']}"


@pytest.mark.parametrize(
    ("container_format", "codec"), [("mp3", "mp3"), ("ipod", "aac"), ("wav", "pcm_s16le")]
)
def test_audio_that_ios_plays_is_kept(agent, container_format, codec):
    content = build_audio(2, container_format, codec)

    media = upload_file(agent, content, "audio", "application/octet-stream")

    assert media["duration_s"] == 2
    assert agent.get(media["url"]).content == content


def test_audio_over_the_duration_limit_is_kept(agent, monkeypatch):
    monkeypatch.setattr("trato.media.recordings.MAX_TRANSCODED_SECONDS", 1)
    content = build_audio(duration_s=3)

    assert agent.get(upload_file(agent, content, "voz.ogg", "audio/ogg")["url"]).content == content


@pytest.mark.parametrize(
    ("content", "name", "mime"),
    [(b"OggS" + bytes(99), "a.ogg", "audio/ogg"), (build_image()[:900], "a.jpg", "image/jpeg")],
    ids=["audio", "image"],
)
def test_undecodable_file_is_kept(agent, content, name, mime):
    media = upload_file(agent, content, name, mime)

    assert (media["mime"], media["duration_s"], media["thumbnail_url"]) == (mime, None, None)
    assert agent.get(media["url"]).content == content


def test_audio_is_kept_when_the_transcoder_crashes(agent, monkeypatch):
    stop_transcoder_with_signal(monkeypatch, signal.SIGKILL)
    content = build_audio()

    assert agent.get(upload_file(agent, content, "voz.ogg", "audio/ogg")["url"]).content == content


def test_transcoder_crash_is_logged(agent, monkeypatch):
    stop_transcoder_with_signal(monkeypatch, signal.SIGKILL)

    with capture_logs() as entries:
        upload_file(agent, build_audio(), "voz.ogg", "audio/ogg")

    assert "transcoder_failed" in [entry["event"] for entry in entries]


def test_transcoding_interrupted_by_a_restart_returns_503(agent, monkeypatch):
    stop_transcoder_with_signal(monkeypatch, signal.SIGTERM)

    assert post_file(agent, build_audio(), "voz.ogg", "audio/ogg").status_code == 503


def test_photo_with_damaged_exif_is_kept(agent):
    content = build_image().replace(b"Exif\0\0MM\0*", b"Exif\0\0MM\0+")

    assert agent.get(upload_file(agent, content, "a.jpg", "image/jpeg")["url"]).content == content


def test_playlist_does_not_open_the_file_that_it_names(agent, tmp_path, monkeypatch):
    (tmp_path / "private.ogg").write_bytes(build_audio())
    monkeypatch.chdir(tmp_path)
    playlist = b"ffconcat version 1.0\nfile private.ogg\n"

    assert agent.get(upload_file(agent, playlist)["url"]).content == playlist


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_thumbnail_size"),
    [(1, (1600, 1200), (800, 600)), (6, (1200, 1600), (600, 800))],
)
def test_image_follows_exif_orientation(agent, orientation, expected_size, expected_thumbnail_size):
    media = upload_file(agent, build_image(orientation=orientation), "foto.jpg", "image/jpeg")

    thumbnail = Image.open(BytesIO(agent.get(media["thumbnail_url"]).content))
    assert (media["width"], media["height"]) == expected_size
    assert thumbnail.size == expected_thumbnail_size


@pytest.mark.parametrize(
    ("size", "image_format", "expected_size"),
    [
        ((4032, 3024), "JPEG", (800, 600)),
        ((1280, 960), "JPEG", (640, 480)),
        ((1280, 960), "PNG", (800, 600)),
        ((320, 240), "JPEG", (320, 240)),
    ],
)
def test_thumbnail_has_at_most_800_pixels_a_side(agent, size, image_format, expected_size):
    media = upload_file(agent, build_image(size, image_format))

    assert Image.open(BytesIO(agent.get(media["thumbnail_url"]).content)).size == expected_size


def upload_image(user, image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return upload_file(user, output.getvalue())


@pytest.mark.parametrize(("mode", "expected_mime"), [("RGB", "image/jpeg"), ("RGBA", "image/webp")])
def test_thumbnail_format_keeps_the_alpha_channel(agent, mode, expected_mime):
    media = upload_image(agent, Image.new(mode, (64, 64)), "PNG")

    response = agent.get(media["thumbnail_url"])

    thumbnail = Image.open(BytesIO(response.content))
    assert thumbnail.mode == mode
    assert response.headers["Content-Type"] == thumbnail.get_format_mimetype() == expected_mime


def test_thumbnail_has_no_metadata_of_its_image(agent):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    metadata = {"exif": exif, "comment": b"private", "xmp": b"private"}
    media = upload_image(agent, Image.new("RGB", (64, 64)), "JPEG", **metadata)

    assert b"private" not in agent.get(media["thumbnail_url"]).content


def test_image_mime_comes_from_its_content(agent):
    media = upload_file(agent, build_image(image_format="PNG"), "foto", "image/jpeg")

    assert (media["file_name"], media["mime"]) == ("foto.png", "image/png")


def test_image_over_the_pixel_limit_has_no_thumbnail(agent):
    media = upload_file(agent, build_image((6000, 6000), "PNG"), "mapa.png", "image/png")

    assert media["thumbnail_url"] is None
    assert agent.get(f"{media['url']}/thumbnail").status_code == 404
