import socket
from concurrent.futures import ThreadPoolExecutor

from dev.storage import open_runtime
from trato.core.task_queue import enqueue_task

TIMEOUT_SECONDS = 30


def commit_task(environment):
    with open_runtime(environment) as runtime, runtime.sessions.begin() as session:
        enqueue_task(session, "messages.enqueue_pending")


def test_commit_succeeds_while_redis_accepts_connections_and_never_answers(environment):
    with ThreadPoolExecutor() as executor, socket.create_server(("127.0.0.1", 0)) as listener:
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}"

        commit = executor.submit(
            commit_task, environment.model_copy(update={"redis_url": redis_url})
        )

        assert commit.exception(TIMEOUT_SECONDS) is None
