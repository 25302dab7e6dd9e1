"""A child process that can be killed and started again."""

import os
import signal
import subprocess
import threading
import time
from contextlib import suppress
from typing import Any, Self

DOWNTIME_SECONDS = 1


class Service:
    """Runs `command` in its own process group. `options` are those of `subprocess.Popen`."""

    def __init__(
        self, command: list[str], kill_signal: int = signal.SIGKILL, **options: Any
    ) -> None:
        self._command = command
        self._kill_signal = kill_signal
        self._options = options
        self._restart_lock = threading.Lock()
        self._has_crashed = False

    def __enter__(self) -> Self:
        self._start_process()
        return self

    def __exit__(self, *_exception: object) -> None:
        self._kill_process()

    def restart_process(self) -> None:
        with self._restart_lock:
            self._has_crashed |= self.process.poll() is not None
            self._kill_process()
            time.sleep(DOWNTIME_SECONDS)
            self._start_process()

    def has_crashed(self) -> bool:
        """Return whether the process has ever exited without being killed."""
        with self._restart_lock:
            return self._has_crashed or self.process.poll() is not None

    def _start_process(self) -> None:
        self.process = subprocess.Popen(
            self._command, stdin=subprocess.DEVNULL, start_new_session=True, **self._options
        )

    def _kill_process(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self._kill_signal)
        self.process.wait()
