from concurrent.futures import ThreadPoolExecutor
from threading import Event

from trato.webhooks import processing

TIMEOUT_SECONDS = 10


def test_task_leaves_a_busy_channel_to_the_worker_that_holds_it(whatsapp, agent, monkeypatch):
    has_started, may_continue = Event(), Event()
    store_inbound_message = processing.store_inbound_message

    def store_when_allowed(*arguments):
        has_started.set()
        may_continue.wait()
        store_inbound_message(*arguments)

    monkeypatch.setattr(processing, "store_inbound_message", store_when_allowed)
    with ThreadPoolExecutor() as executor:
        first_task = executor.submit(whatsapp.receive_text, "1")
        has_started.wait(TIMEOUT_SECONDS)

        try:
            executor.submit(whatsapp.receive_text, "2").result(TIMEOUT_SECONDS)
        finally:
            may_continue.set()

    assert [item["body"] for item in agent.list_messages(first_task.result())] == ["1", "2"]
