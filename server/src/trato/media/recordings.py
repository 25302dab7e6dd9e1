"""Duration of audio and video, and transcoding of audio that iOS cannot play.

FFmpeg runs in a child process, so that it takes no memory from the API or the worker, and a file
that crashes it is only stored unchanged.
"""

import json
import shutil
import subprocess
import sys
from dataclasses import dataclass
from tempfile import NamedTemporaryFile
from typing import IO

M4A_MIME = "audio/mp4"
MAX_TRANSCODED_SECONDS = 3600
TRANSCODER_TIMEOUT_SECONDS = 300

_TRANSCODER_COMMAND = [sys.executable, "-P", "-m", "trato.media.transcoder"]
# A voice note with no extension has the generic type.
_RECORDING_MIME_PREFIXES = ("audio/", "video/", "application/ogg", "application/octet-stream")


@dataclass(frozen=True)
class RecordingDetails:
    duration_s: int | None
    is_transcoded: bool


def process_recording(source: IO[bytes], mime: str, output_path: str) -> RecordingDetails | None:
    """Return None unless `source` is audio or video. Transcoded audio goes to `output_path`."""
    if not mime.startswith(_RECORDING_MIME_PREFIXES):
        return None
    with NamedTemporaryFile() as input_file:
        source.seek(0)
        shutil.copyfileobj(source, input_file)
        input_file.flush()
        command = [*_TRANSCODER_COMMAND, input_file.name, output_path, str(MAX_TRANSCODED_SECONDS)]
        try:
            # FFmpeg's errors quote the file's content, so they stay out of the log.
            output = subprocess.check_output(
                command, stderr=subprocess.DEVNULL, timeout=TRANSCODER_TIMEOUT_SECONDS
            )
        except subprocess.SubprocessError:
            return None
    return RecordingDetails(**json.loads(output))
