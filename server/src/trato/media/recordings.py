"""Duration of audio and video, and transcoding of audio that iOS cannot play.

FFmpeg runs in a child process, so that it takes no memory from the API or the worker, and a file
that crashes it is only stored unchanged.
"""

import json
import shutil
import signal
import subprocess
import sys
from dataclasses import dataclass
from tempfile import NamedTemporaryFile
from threading import BoundedSemaphore
from typing import IO

import structlog

from trato.core.errors import ServiceUnavailableError

M4A_MIME = "audio/mp4"
MAX_TRANSCODED_SECONDS = 3600
TRANSCODER_TIMEOUT_SECONDS = 300
MAX_CONCURRENT_TRANSCODERS = 3

_TRANSCODER_COMMAND = [sys.executable, "-P", "-m", "trato.media.transcoder"]
# A voice note with no extension has the generic type.
_RECORDING_MIME_PREFIXES = ("audio/", "video/", "application/ogg", "application/octet-stream")
# A restart of the service signals its child processes too.
_SHUTDOWN_RETURN_CODES = (-signal.SIGINT, -signal.SIGTERM)

_transcoder_semaphore = BoundedSemaphore(MAX_CONCURRENT_TRANSCODERS)
logger = structlog.get_logger()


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
        with _transcoder_semaphore:
            return _run_transcoder(input_file.name, output_path)


def _run_transcoder(input_path: str, output_path: str) -> RecordingDetails | None:
    command = [*_TRANSCODER_COMMAND, input_path, output_path, str(MAX_TRANSCODED_SECONDS)]
    try:
        # FFmpeg's errors quote the file's content, so they stay out of the log.
        output = subprocess.check_output(
            command, stderr=subprocess.DEVNULL, timeout=TRANSCODER_TIMEOUT_SECONDS
        )
    except subprocess.TimeoutExpired:
        logger.warning("transcoder_timed_out")
        return None
    except subprocess.CalledProcessError as error:
        if error.returncode in _SHUTDOWN_RETURN_CODES:
            detail = f"the transcoder was stopped by signal {-error.returncode}"
            raise ServiceUnavailableError("service_unavailable", detail) from error
        logger.warning("transcoder_failed", return_code=error.returncode)
        return None
    return RecordingDetails(**json.loads(output)) if output else None
