"""The child process of `process_recording`. It prints nothing unless its input is a recording."""

import json
import sys
from contextlib import suppress
from pathlib import Path
from typing import IO

import av
from av.container import InputContainer
from av.stream import Disposition

_SAMPLE_RATE = 48_000
_BIT_RATE_PER_CHANNEL = 48_000
# Playlist demuxers are excluded, because they open the paths and URLs that a file names.
_ALLOWED_DEMUXERS = "ogg,matroska,mov,mp3,aac,wav,flac,amr,asf,caf"
_IOS_DEMUXERS = {"mov", "mp3", "aac", "wav", "flac", "caf"}
_IOS_CODEC_PREFIXES = ("aac", "mp3", "alac", "flac", "pcm_")


def main() -> None:
    input_path, output_path, max_seconds = sys.argv[1:]
    with Path(input_path).open("rb") as source, suppress(av.FFmpegError):
        with _open_container(source) as container:
            duration = container.duration
            needs_transcoding = _needs_transcoding(container)
        details = {
            "duration_s": max(1, round(duration / av.time_base)) if duration else None,
            "is_transcoded": needs_transcoding
            and _transcode_to_m4a(source, output_path, int(max_seconds)),
        }
        json.dump(details, sys.stdout)


def _transcode_to_m4a(source: IO[bytes], output_path: str, max_seconds: int) -> bool:
    """Return False if `source` is undecodable or longer than `max_seconds`."""
    decoded_seconds = 0.0
    try:
        with (
            _open_container(source) as container,
            # faststart puts the index first, so that playback starts during the download.
            av.open(output_path, "w", "ipod", options={"movflags": "faststart"}) as output,
        ):
            layout = "mono" if container.streams.audio[0].codec_context.channels == 1 else "stereo"
            stream = output.add_stream("aac", rate=_SAMPLE_RATE, layout=layout)
            stream.codec_context.bit_rate = _BIT_RATE_PER_CHANNEL * stream.codec_context.channels
            for frame in container.decode(audio=0):
                decoded_seconds += frame.samples / frame.sample_rate
                if decoded_seconds > max_seconds:
                    return False
                # Recorders write irregular timestamps, which the MP4 muxer rejects.
                frame.pts = None
                output.mux(stream.encode(frame))
            output.mux(stream.encode(None))
    except av.FFmpegError:
        return False
    return decoded_seconds > 0


def _open_container(source: IO[bytes]) -> InputContainer:
    source.seek(0)
    return av.open(source, "r", options={"format_whitelist": _ALLOWED_DEMUXERS})


def _needs_transcoding(container: InputContainer) -> bool:
    streams = container.streams
    has_video = any(Disposition.attached_pic not in item.disposition for item in streams.video)
    # codec_context is None when FFmpeg has no decoder for the stream.
    if has_video or not streams.audio or not streams.audio[0].codec_context:
        return False
    demuxer_name = container.format.name.split(",")[0]
    codec_name = streams.audio[0].codec_context.name
    return demuxer_name not in _IOS_DEMUXERS or not codec_name.startswith(_IOS_CODEC_PREFIXES)


if __name__ == "__main__":
    main()
