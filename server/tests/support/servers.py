import threading
from contextlib import contextmanager

import uvicorn

from tests.support.waiting import wait_until


@contextmanager
def serve_app(app, port):
    """Serve `app` on loopback from a thread, and yield Uvicorn's configuration."""
    server = uvicorn.Server(uvicorn.Config(app, port=port, log_level="error"))
    thread = threading.Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        yield server.config
    finally:
        server.should_exit = True
        thread.join()
